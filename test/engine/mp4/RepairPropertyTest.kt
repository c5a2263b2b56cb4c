package webcast.engine.mp4

import net.jqwik.api.Arbitraries
import net.jqwik.api.Arbitrary
import net.jqwik.api.Combinators
import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.Provide
import net.jqwik.api.constraints.LongRange
import net.jqwik.api.constraints.WithNull
import webcast.engine.media.Frame
import webcast.support.TestClip
import java.util.Arrays
import kotlin.io.path.createTempDirectory
import kotlin.random.Random
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

class RepairPropertyTest {
    /** What a file system can leave after the last byte that reached the medium. */
    enum class Tail { NONE, ZEROS, ERASED_FLASH, RANDOM_BYTES, DELETED_RECORDING }

    data class Damage(val isFinalized: Boolean, val cutPosition: Int, val tail: Tail, val tailSize: Int)

    private val frames = TestClip().createFrames(3000)
    private val segmentEnds = ArrayList<Int>()
    private val unfinalizedBytes: ByteArray
    private val finalizedBytes: ByteArray

    init {
        val file = MemoryFile()
        val writer = writeSegments(file, frames) { segmentEnds += file.bytes.size }
        unfinalizedBytes = file.bytes
        writer.finalizeFile()
        finalizedBytes = file.bytes
    }

    @Property(seed = "1", tries = 1000)
    fun `repair indexes exactly the whole segments`(@ForAll("generateDamage") damage: Damage) {
        val file = createDamagedFile(damage)
        val wholeFrames = getWholeFrames(file)

        val result = repairFile(file, endMs = null)

        assertEquals(wholeFrames.isNotEmpty(), result.isPlayable)
        val expectedIndex = if (wholeFrames.isEmpty()) ByteArray(0) else getIndexBytes(wholeFrames)
        assertContentEquals(expectedIndex, file.bytes.takeLast(expectedIndex.size).toByteArray())
    }

    @Property(seed = "2", tries = 20)
    fun `FFmpeg reads the frames of the whole segments from a repaired file`(@ForAll("generateDamage") damage: Damage) {
        val file = createDamagedFile(damage)
        val wholeFrames = getWholeFrames(file)
        val directory = createTempDirectory().toFile()

        val isPlayable = repairFile(file, endMs = null).isPlayable

        assertFilesHoldFrames(wholeFrames, if (isPlayable) listOf(file.saveTo(directory)) else emptyList())
        directory.deleteRecursively()
    }

    @Property(seed = "3", tries = 1000)
    fun `a second repair changes nothing`(
        @ForAll("generateDamage") damage: Damage,
        @ForAll @WithNull(0.5) @LongRange(max = 4000) endMs: Long?,
    ) {
        val file = createDamagedFile(damage)
        val firstResult = repairFile(file, endMs)
        val repairedBytes = file.bytes

        assertEquals(firstResult.copy(isModified = false), repairFile(file, endMs))
        assertContentEquals(repairedBytes, file.bytes)
    }

    @Provide
    fun generateDamage(): Arbitrary<Damage> {
        val anywhere = Arbitraries.randomValue { it.nextInt(finalizedBytes.size + 1) }
        val nearBoundary = Arbitraries.of(segmentEnds + FILE_HEADER_BYTES.toInt() + finalizedBytes.size)
            .flatMap { boundary -> Arbitraries.integers().between(boundary - 9, boundary + 9) }
        return Combinators.combine(
            Arbitraries.of(false, true),
            Arbitraries.oneOf(anywhere, nearBoundary),
            Arbitraries.of(Tail::class.java),
            Arbitraries.integers().between(1, 50_000),
        ).`as`(::Damage)
    }

    private fun createDamagedFile(damage: Damage): MemoryFile {
        val bytes = if (damage.isFinalized) finalizedBytes else unfinalizedBytes
        val tail = when (damage.tail) {
            Tail.NONE -> ByteArray(0)
            Tail.ZEROS -> ByteArray(damage.tailSize)
            Tail.ERASED_FLASH -> ByteArray(damage.tailSize) { 0xFF.toByte() }
            Tail.RANDOM_BYTES -> Random(damage.cutPosition).nextBytes(damage.tailSize)
            Tail.DELETED_RECORDING -> bytes.copyOfRange(segmentEnds[0], segmentEnds[0] + damage.tailSize)
        }
        return MemoryFile(bytes.copyOf(minOf(damage.cutPosition, bytes.size)) + tail)
    }

    private fun getWholeFrames(file: MemoryFile): List<Frame> {
        val start = FILE_HEADER_BYTES.toInt()
        val wholeSegmentCount = segmentEnds.count { end ->
            end <= file.bytes.size && Arrays.equals(file.bytes, start, end, unfinalizedBytes, start, end)
        }
        return frames.take(wholeSegmentCount * FRAMES_PER_SEGMENT)
    }

    /** Returns the index of an undamaged recording of [wholeFrames]. */
    private fun getIndexBytes(wholeFrames: List<Frame>): ByteArray {
        val file = MemoryFile()
        val writer = writeSegments(file, wholeFrames).apply { finalizeFile() }
        return file.bytes.copyOfRange(writer.sizeBytes.toInt(), file.bytes.size)
    }
}
