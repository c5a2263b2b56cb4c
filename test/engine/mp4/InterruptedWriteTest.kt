package webcast.engine.mp4

import org.junit.jupiter.api.io.TempDir
import webcast.engine.record.DiskFile
import webcast.support.TestClip
import java.io.File
import java.nio.ByteBuffer
import kotlin.test.Test
import kotlin.test.assertEquals

class InterruptedWriteTest(@TempDir private val directory: File) {
    /** Collects the contents that a kill can leave: before each write, and in the middle of a long one. */
    private class TracedFile(private val file: MemoryFile = MemoryFile()) : DiskFile by file {
        val killedFiles = ArrayList<MemoryFile>()
        val operations = ArrayList<String>()

        override fun write(position: Long, source: ByteBuffer) {
            val size = source.remaining()
            val partialSizes = if (size > LARGE_BOX_HEADER_BYTES) listOf(0, 5, 100, size / 2, size - 1) else listOf(0)
            for (partialSize in partialSizes) {
                killedFiles += MemoryFile(file.bytes).apply { write(position, source.slice(0, partialSize)) }
            }
            operations += "write at $position"
            file.write(position, source)
        }

        override fun sync() {
            operations += "sync"
        }

        fun clearTrace() {
            killedFiles.clear()
            operations.clear()
        }
    }

    private val frames = TestClip().createFrames(1000)
    private val file = TracedFile()
    private val writer = writeSegments(file, frames).also { file.clearTrace() }

    @Test
    fun `a kill during the write of a segment leaves a file that plays without repair`() {
        writer.writeFrames(TestClip().createFrames(1100).selectInterval(1000, 1100))

        assertKilledFilesHoldFrames()
    }

    @Test
    fun `a kill during finalizing leaves a file that plays without repair`() {
        writer.finalizeFile()

        assertKilledFilesHoldFrames()
    }

    @Test
    fun `a kill during finalizing leaves a file that repair completes`() {
        val durationMs = writer.finalizeFile()

        for (killedFile in file.killedFiles) {
            assertEquals(RepairResult(isPlayable = true, isModified = true, durationMs), repairFile(killedFile, null))
        }
        assertKilledFilesHoldFrames()
    }

    @Test
    fun `the index is synced before the write that makes players use it`() {
        writer.finalizeFile()

        assertEquals(
            listOf("write at ${writer.sizeBytes}", "sync", "write at $PLACEHOLDER_POSITION", "sync"),
            file.operations,
        )
    }

    private fun assertKilledFilesHoldFrames() {
        assertEquals(6, file.killedFiles.size)
        for (killedFile in file.killedFiles) assertFilesHoldFrames(frames, listOf(killedFile.saveTo(directory)))
    }
}
