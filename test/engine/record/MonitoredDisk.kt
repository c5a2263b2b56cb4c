package webcast.engine.record

import java.io.File
import java.util.concurrent.CompletableFuture
import java.util.concurrent.ConcurrentHashMap

/** The real disk, with a record of open files, and syncs that can be blocked while writes continue. */
internal class MonitoredDisk : Disk {
    val openFiles: MutableSet<File> = ConcurrentHashMap.newKeySet()
    private val syncedBytesByFile = ConcurrentHashMap<File, Long>()

    @Volatile
    private var syncsUnblocked = CompletableFuture.completedFuture(Unit)

    val isSyncBlocked: Boolean get() = syncsUnblocked.numberOfDependents > 0

    val areOpenFilesSynced: Boolean get() = openFiles.all { syncedBytesByFile[it] == it.length() }

    fun blockSyncs() {
        syncsUnblocked = CompletableFuture()
    }

    fun unblockSyncs() {
        syncsUnblocked.complete(Unit)
    }

    /** Fails the syncs that are blocked now. Later ones succeed. */
    fun failBlockedSyncs(error: Exception) {
        val blockedSyncs = syncsUnblocked
        syncsUnblocked = CompletableFuture.completedFuture(Unit)
        blockedSyncs.completeExceptionally(error)
    }

    override fun openFile(file: File): DiskFile {
        val delegate = SystemDisk.openFile(file)
        openFiles += file
        return object : DiskFile by delegate {
            override fun sync() {
                val writtenBytes = sizeBytes
                syncsUnblocked.join()
                delegate.sync()
                syncedBytesByFile[file] = writtenBytes
            }

            override fun close() {
                delegate.close()
                openFiles -= file
            }
        }
    }
}
