package webcast.engine.record

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.LongRange
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.mp4.applyLatency
import webcast.engine.mp4.isInInterval
import webcast.host.ManualClock
import webcast.support.TestClip
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class FragmentSplitterTest {
    private val frames = TestClip().createFrames(40_000)

    @Property(seed = "1", tries = 300)
    fun `fragments do not overlap in time, whatever the encoders' latencies`(
        @ForAll @LongRange(min = 4000, max = 15_000) durationMs: Long,
        @ForAll @LongRange(max = 1500) videoLatencyMs: Long,
        @ForAll @LongRange(max = 1500) audioLatencyMs: Long,
    ) {
        val fragments = splitFrames(frames.applyLatency(videoLatencyMs, audioLatencyMs), durationMs)

        for ((fragment, next) in fragments.zipWithNext()) {
            assertTrue(fragment.maxOf { it.timestampUs } < next.minOf { it.timestampUs })
        }
    }

    @Property(seed = "2", tries = 300)
    fun `every frame is assigned once and in order, whatever gaps the tracks have`(
        @ForAll @LongRange(min = 4000, max = 15_000) durationMs: Long,
        @ForAll @LongRange(max = 30_000) videoGapStartMs: Long,
        @ForAll @LongRange(max = 40_000) audioGapStartMs: Long,
        @ForAll @LongRange(max = 40_000) audioGapEndMs: Long,
    ) {
        val gapFrames = frames.filterNot {
            if (it is VideoFrame) {
                it.isInInterval(
                    videoGapStartMs,
                    30_000,
                )
            } else {
                it.isInInterval(audioGapStartMs, audioGapEndMs)
            }
        }

        val assignedFrames = splitFrames(gapFrames.applyLatency(videoMs = 100), durationMs).flatten()

        assertEquals(gapFrames.partition { it is VideoFrame }, assignedFrames.partition { it is VideoFrame })
    }

    private fun splitFrames(frames: List<Frame>, durationMs: Long): List<List<Frame>> {
        val queues = ArrayList<WriteQueue>()
        val splitter = FragmentSplitter(
            getDurationMs = { durationMs },
            openQueue = { WriteQueue(ManualClock(), flushIntervalMs = 100).also(queues::add) },
            onKeyFrameNeeded = {},
        )
        frames.forEach(splitter::addFrame)
        splitter.closeFragments()
        return queues.map { it.awaitFrames()!! }
    }
}
