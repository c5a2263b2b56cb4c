package webcast.engine.uplink

import webcast.engine.NS_PER_MS
import webcast.engine.Parameters
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.media.VideoOutput
import webcast.support.FakeEncoderControl
import webcast.support.TestClip
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotNull
import kotlin.test.assertNull

class StreamStartTest {
    private val clip = TestClip()
    private val gopCache = GopCache()
    private val encoder = FakeEncoderControl()
    private val scheduler = SendScheduler(gopCache, StreamLimits(Parameters(STREAM_LIMITS)), encoder)

    @Test
    fun `a stream starts at the latest key frame, with no older backlog`() {
        val frames = clip.createFrames(durationMs = 5000)
        cacheFrames(frames)

        assertEquals(frames.filter { it.timestampUs >= 4_000_000 }, takeFirstBatch(nowMs = 5000))
        assertEquals(emptyList(), encoder.keyFrameRequests.toList())
    }

    @Test
    fun `audio that overtook the key frame follows it`() {
        val (keyFrame, firstAudio, secondAudio) = clip.createFrames(durationMs = 30)
        cacheFrames(listOf(firstAudio, secondAudio, keyFrame))

        assertEquals(listOf(keyFrame, firstAudio, secondAudio), takeFirstBatch(nowMs = 30))
    }

    @Test
    fun `a key frame older than the backlog limit makes the stream ask once for a new one`() {
        cacheFrames(clip.createFrames(durationMs = 2000))

        assertNull(startStream(nowMs = 2001))
        assertNull(startStream(nowMs = 2100))

        assertEquals(listOf(VideoOutput.STREAM), encoder.keyFrameRequests.toList())
    }

    @Test
    fun `a stream starts without audio once the wait for it has timed out`() {
        cacheFrames(clip.createFrames(durationMs = 1700).filterIsInstance<VideoFrame>())

        assertNull(startStream(nowMs = 1799))
        assertNull(assertNotNull(startStream(nowMs = 1800)).audio)
    }

    @Test
    fun `a stream starts without video once the wait for it has timed out`() {
        val frames = clip.createFrames(durationMs = 2900).filterIsInstance<AudioFrame>()
        cacheFrames(frames)

        assertNull(startStream(nowMs = 2999))
        assertEquals(frames.filter { it.timestampUs >= 1_000_000 }, takeFirstBatch(nowMs = 3000))
    }

    @Test
    fun `a track that has stopped is not declared`() {
        cacheFrames(clip.createFrames(durationMs = 31_000).filter { it is VideoFrame || it.timestampUs < 1_000_000 })

        assertNull(assertNotNull(startStream(nowMs = 31_000)).audio)
    }

    @Test
    fun `a stream does not start with audio that stopped just before its key frame`() {
        cacheFrames(clip.createFrames(durationMs = 4500).filter { it is VideoFrame || it.timestampUs < 3_900_000 })

        assertNull(startStream(nowMs = 4500))
    }

    private fun cacheFrames(frames: List<Frame>) {
        for (frame in frames) gopCache.addFrame(QueuedFrame(frame, arrivalNs = frame.timestampUs * 1000))
    }

    private fun startStream(nowMs: Long) = scheduler.startStream(nowMs * NS_PER_MS)

    private fun takeFirstBatch(nowMs: Long): List<Frame> {
        assertNotNull(startStream(nowMs))
        return scheduler.takeFrames(SimulatedLink(capacityKbps = 2000).getProgress(nowNs = 0), nowMs * NS_PER_MS)
    }
}
