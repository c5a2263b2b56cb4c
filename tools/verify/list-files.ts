import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** What Windows, macOS, Android and Linux add to a drive or a directory. */
const SYSTEM_FILE_NAME =
  /^(thumbs\.db|ehthumbs\.db|desktop\.ini|\.ds_store|\._.*|\.localized|icon\r|\.nomedia)$/i;
const SYSTEM_DIRECTORY_NAME =
  /^(system volume information|\$recycle\.bin|__macosx|\.spotlight-v100|\.fseventsd|\.temporaryitems|\.documentrevisions-v100|\.trashes|\.trash-\d+|lost\+found|lost\.dir)$/i;

export interface DirectoryListing {
  /** By absolute path. The size is null for a symbolic link or a special file, which is never read. */
  fileSizes: Map<string, number | null>;
  unreadableDirectories: string[];
}

/** Every file that is opened later comes from this listing, so no path can lead outside `root`. */
export function listFiles(root: string): DirectoryListing {
  const listing: DirectoryListing = { fileSizes: new Map(), unreadableDirectories: [] };
  const directories = [root];
  for (const directory of directories) {
    try {
      for (const entry of readdirSync(directory, { withFileTypes: true })) {
        const path = join(directory, entry.name);
        if (entry.isDirectory()) {
          if (!SYSTEM_DIRECTORY_NAME.test(entry.name)) directories.push(path);
        } else if (!SYSTEM_FILE_NAME.test(entry.name)) {
          listing.fileSizes.set(path, entry.isFile() ? statSync(path).size : null);
        }
      }
    } catch {
      listing.unreadableDirectories.push(directory);
    }
  }
  return listing;
}
