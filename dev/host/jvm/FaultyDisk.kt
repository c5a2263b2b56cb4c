package webcast.host

import webcast.engine.record.Disk
import webcast.engine.record.DiskFile
import webcast.engine.record.SystemDisk
import java.io.File
import java.io.IOException
import java.nio.ByteBuffer
import java.util.concurrent.locks.ReentrantLock
import kotlin.concurrent.withLock

enum class DiskFault { STALLED, FULL, REMOVED }

/** The real disk, with faults that can be switched on for a directory tree. */
class FaultyDisk(private val disk: Disk = SystemDisk) : Disk {
    private val lock = ReentrantLock()
    private val stateChanged = lock.newCondition()
    private val faultsByDirectory = HashMap<File, DiskFault>()

    fun setFault(directory: File, fault: DiskFault?): Unit = lock.withLock {
        if (fault == null) faultsByDirectory.remove(directory) else faultsByDirectory[directory] = fault
        stateChanged.signalAll()
    }

    override fun openFile(file: File): DiskFile {
        requireMounted(file)
        return FaultyFile(file, disk.openFile(file))
    }

    private fun getFault(file: File): DiskFault? = lock.withLock {
        faultsByDirectory.entries.firstOrNull { file.startsWith(it.key) }?.value
    }

    private fun requireMounted(file: File) {
        if (getFault(file) == DiskFault.REMOVED) throw IOException("Input/output error")
    }

    private inner class FaultyFile(private val file: File, private val delegate: DiskFile) : DiskFile by delegate {
        private var isClosed = false

        @Volatile
        private var syncedBytes = delegate.sizeBytes

        override fun write(position: Long, source: ByteBuffer) {
            awaitAccess()
            if (getFault(file) == DiskFault.FULL && position + source.remaining() > sizeBytes) {
                // A volume that fills up takes part of a write before it fails.
                source.limit(source.position() + source.remaining() / 2)
                delegate.write(position, source)
                throw IOException("No space left on device")
            }
            delegate.write(position, source)
        }

        override fun sync() {
            val writtenBytes = sizeBytes
            awaitAccess()
            delegate.sync()
            syncedBytes = writtenBytes
        }

        override fun close() {
            lock.withLock {
                if (isClosed) return
                isClosed = true
                stateChanged.signalAll()
            }
            delegate.use {
                // A removed volume has received only part of the data that was not synced.
                if (getFault(file) == DiskFault.REMOVED) truncate((syncedBytes + sizeBytes) / 2)
            }
        }

        /** As with a real channel, closing the file fails an operation that is blocked. */
        private fun awaitAccess(): Unit = lock.withLock {
            while (getFault(file) == DiskFault.STALLED && !isClosed) stateChanged.await()
            if (isClosed) throw IOException("$file is closed")
            requireMounted(file)
        }
    }
}
