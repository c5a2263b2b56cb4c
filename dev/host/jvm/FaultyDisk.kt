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
    private val faultsChanged = lock.newCondition()
    private val faultsByDirectory = HashMap<File, DiskFault>()

    fun setFault(directory: File, fault: DiskFault?): Unit = lock.withLock {
        if (fault == null) faultsByDirectory.remove(directory) else faultsByDirectory[directory] = fault
        faultsChanged.signalAll()
    }

    override fun openFile(file: File): DiskFile {
        awaitAccess(file)
        return FaultyFile(file, disk.openFile(file))
    }

    private fun getFault(file: File): DiskFault? = lock.withLock {
        faultsByDirectory.entries.firstOrNull { file.startsWith(it.key) }?.value
    }

    /** As in the kernel, nothing interrupts a stalled operation. */
    private fun awaitAccess(file: File): Unit = lock.withLock {
        while (getFault(file) == DiskFault.STALLED) faultsChanged.await()
        if (getFault(file) == DiskFault.REMOVED) throw IOException("Input/output error")
    }

    private inner class FaultyFile(private val file: File, private val delegate: DiskFile) : DiskFile by delegate {
        @Volatile
        private var syncedBytes = delegate.sizeBytes

        override fun write(position: Long, source: ByteBuffer) {
            awaitAccess(file)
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
            awaitAccess(file)
            delegate.sync()
            syncedBytes = writtenBytes
        }

        override fun close(): Unit = delegate.use {
            // A removed volume has received only part of the data that was not synced.
            if (getFault(file) == DiskFault.REMOVED) truncate((syncedBytes + sizeBytes) / 2)
        }
    }
}
