import type { NewJournalEntry } from '../journal/types';
import type { OpenedFragment } from '../recordings/types';
import type { LoginForm } from '../setup/types';
import type { Volume } from '../../modules/webcast';
import type { RecordingDirectories } from './model';
import type { Notice } from './types';

/** Every effect of a session. `CommandExecutor` reads further parameters from the model. */
export type SessionCommand =
  | { type: 'startEngine' }
  | { type: 'stopEngine' }
  | { type: 'connect'; attemptId: number; delayMs: number }
  | { type: 'disconnect' }
  | { type: 'probeVolume'; volume: Volume }
  | { type: 'startRecording'; directories: RecordingDirectories }
  | { type: 'stopRecording' }
  | { type: 'releaseDirectory'; directory: string }
  | { type: 'startCapture' }
  | { type: 'updateCamera' }
  /** Stops capture, then closes the last fragment. */
  | { type: 'finishCapture' }
  | { type: 'setForegroundService'; enabled: boolean }
  | { type: 'setScreenPinned'; enabled: boolean }
  | { type: 'setKeepScreenOn'; enabled: boolean }
  | { type: 'setDoNotDisturb'; enabled: boolean }
  | { type: 'readDevice' }
  | { type: 'refreshPermissions' }
  | { type: 'appendJournalEntry'; entry: NewJournalEntry }
  /** Writes the session's row together with the journal entries appended since the last write. */
  | { type: 'saveSession' }
  | { type: 'addFragment'; fragment: OpenedFragment }
  | { type: 'saveLoginForm'; loginForm: LoginForm }
  | { type: 'showNotice'; notice: Notice };
