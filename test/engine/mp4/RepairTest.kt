package webcast.engine.mp4

import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import org.junit.jupiter.api.io.TempDir
import webcast.engine.record.RecorderFixture
import webcast.support.TestClip
import webcast.support.hashPictures
import webcast.support.runFfmpeg
import webcast.support.splitArguments
import java.io.File
import java.io.FileNotFoundException
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class RepairTest(@TempDir private val directory: File) {
    private val frames = TestClip().createFrames(6000)
    private val file = MemoryFile()
    private val writer = writeSegments(file, frames)

    @Test
    fun `repair gives the same bytes as finalizing`() {
        val repairedFile = MemoryFile(file.bytes)

        val result = repairFile(repairedFile, endMs = null)

        assertEquals(RepairResult(isPlayable = true, isModified = true, writer.finalizeFile()), result)
        assertContentEquals(file.bytes, repairedFile.bytes)
    }

    @Test
    fun `endMs leaves out the frames from that position on`() {
        repairFile(file, endMs = 4000)

        assertFilesHoldFrames(frames.selectInterval(0, 4000), listOf(file.saveTo(directory)))
    }

    @Test
    fun `endMs also applies to a file whose finalizing failed only at the last sync`() {
        writer.finalizeFile()

        repairFile(file, endMs = 4000)

        assertFilesHoldFrames(frames.selectInterval(0, 4000), listOf(file.saveTo(directory)))
    }

    @Test
    fun `a file that lies entirely past endMs keeps its frames`() {
        repairFile(file, endMs = 0)

        assertFilesHoldFrames(frames, listOf(file.saveTo(directory)))
    }

    @Test
    fun `the data after a damaged segment stays in the file`() {
        file.bytes.fill(0, fromIndex = 50_000, toIndex = 70_000)
        val damagedBytes = file.bytes

        repairFile(file, endMs = null)

        val tailIndices = 70_000..damagedBytes.lastIndex
        assertContentEquals(damagedBytes.sliceArray(tailIndices), file.bytes.sliceArray(tailIndices))
    }

    @Test
    fun `repair does not read synced sample data`() {
        val longFile = MemoryFile().also { writeSegments(it, TestClip().createFrames(30_000)) }

        repairFile(longFile, endMs = null)

        assertTrue(longFile.readByteCount < longFile.sizeBytes / 5, "Read ${longFile.readByteCount} bytes")
    }

    @Test
    fun `another program's MP4 file is reported as playable and is not modified`() {
        val bytes = encodeWithFfmpeg("+faststart")
        val foreignFile = MemoryFile(bytes)

        assertEquals(RepairResult(isPlayable = true, isModified = false, 1000), repairFile(foreignFile, endMs = 500))
        assertContentEquals(bytes, foreignFile.bytes)
    }

    @TestFactory
    fun `a file beyond repair is not modified`() = mapOf(
        "empty" to ByteArray(0),
        "zeros" to ByteArray(100_000),
        "random bytes" to Random(1).nextBytes(100_000),
        "a header without segments" to file.bytes.copyOf(FILE_HEADER_BYTES.toInt()),
        "segments after a damaged header" to file.bytes.copyOf().apply { fill(0, 400, 500) },
        "another program's truncated file" to encodeWithFfmpeg("+faststart").let { it.copyOf(it.size - 100) },
        "another program's fragmented file" to encodeWithFfmpeg("+empty_moov"),
    ).map { (name, bytes) ->
        dynamicTest(name) {
            val damagedFile = MemoryFile(bytes)

            assertEquals(RepairResult(isPlayable = false, isModified = false, 0), repairFile(damagedFile, endMs = null))
            assertContentEquals(bytes, damagedFile.bytes)
        }
    }

    /** Later releases must repair what this one recorded, so the fixture is never regenerated. */
    @Test
    fun `an interrupted recording of release 1_0 is repaired`() {
        val storedFile = MemoryFile(File("test/engine/mp4/interrupted-1.0.mp4").readBytes())

        assertTrue(repairFile(storedFile, endMs = null).isModified)
        assertEquals(15, hashPictures(storedFile.saveTo(directory)).size)
    }

    @Test
    fun `a missing file is rejected and not created`() {
        val missingFile = File(directory, "missing.mp4")

        assertFailsWith<FileNotFoundException> { RecorderFixture(directory).recorder.repairFragment(missingFile, null) }
        assertFalse(missingFile.exists())
    }

    private fun encodeWithFfmpeg(muxerFlags: String): ByteArray {
        val output = File(directory, "foreign.mp4")
        runFfmpeg(*splitArguments("-f lavfi -i testsrc2=size=64x36 -t 1 -movflags $muxerFlags -y"), output.path)
        return output.readBytes()
    }
}
