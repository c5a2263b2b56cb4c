package webcast.engine.mp4

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import webcast.support.TestClip
import java.nio.ByteBuffer
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

/** Repair must return for any input: an exception, a hang or an allocation of an unchecked size fails these tests. */
class RepairFuzzTest {
    private val frames = TestClip().createFrames(300)
    private val recording = MemoryFile().also { writeSegments(it, frames) }
    private val foreignFile = MemoryFile().apply {
        writeSegments(this, frames).finalizeFile()
        bytes.fill(0, fromIndex = 100, toIndex = FILE_HEADER_BYTES.toInt())
    }

    @Property(seed = "1", tries = 5000)
    fun `corrupted fields under valid checksums cause no exception`(@ForAll seed: Long) {
        val random = Random(seed)
        val box = BoxReader(recording).readHeaders().toList().filter { it.type in setOf("moov", "moof") }.random(random)
        val bytes = corruptFields(recording, box, random)
        val checksumPosition = box.endPosition.toInt() - Int.SIZE_BYTES
        val checksum = computeChecksum(bytes.copyOfRange(box.position.toInt(), checksumPosition))
        ByteBuffer.wrap(bytes).putInt(checksumPosition, checksum)
        val corruptedFile = MemoryFile(bytes)

        val result = repairFile(corruptedFile, endMs = null)

        assertEquals(result.isModified, !bytes.contentEquals(corruptedFile.bytes))
    }

    @Property(seed = "2", tries = 5000)
    fun `a corrupted MP4 file without the recorder's header is never modified`(@ForAll seed: Long) {
        val random = Random(seed)
        val box = BoxReader(foreignFile).readHeaders().toList().random(random)
        val bytes = corruptFields(foreignFile, BoxHeader(box.type, box.position, sizeBytes = 40), random)
        val corruptedFile = MemoryFile(bytes)

        repairFile(corruptedFile, endMs = null)

        assertContentEquals(bytes, corruptedFile.bytes)
    }

    private fun corruptFields(file: MemoryFile, box: BoxHeader, random: Random): ByteArray {
        val buffer = ByteBuffer.wrap(file.bytes.copyOf())
        repeat(random.nextInt(1, 4)) {
            val position = random.nextLong(box.position, box.endPosition - Int.SIZE_BYTES).toInt()
            val value = listOf(0, 1, 2, 7, 8, -1, Int.MAX_VALUE, Int.MIN_VALUE, random.nextInt()).random(random)
            buffer.putInt(position, value)
        }
        return buffer.array()
    }
}
