package webcast.engine.device

import webcast.engine.media.VideoOutput
import webcast.engine.media.VideoOutput.RECORDING
import webcast.engine.media.VideoOutput.STREAM
import webcast.host.ManualClock
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class EncoderPairTest {
    /** Like MediaCodec on its own thread, it reports a refusal only after its constructor has returned. */
    private class FakeEncoder(var bitrateKbps: Int, val onFrame: (EncodedFrame) -> Unit) :
        FakeComponent(),
        Encoder {
        var keyFrameRequestCount = 0

        override val isStarted get() = !hasFailed

        override fun requestKeyFrame() {
            keyFrameRequestCount++
        }

        override fun setBitrate(bitrateKbps: Int) {
            this.bitrateKbps = bitrateKbps
        }

        fun emitFrame(timestampUs: Long, isKeyFrame: Boolean) =
            onFrame(EncodedFrame(ByteArray(0), timestampUs, isKeyFrame))
    }

    private val clock = ManualClock()
    private val encoders = ArrayList<FakeEncoder>()
    private val writtenFrames = ArrayList<Pair<VideoOutput, Long>>()
    private var maxEncoderCount = 2
    private val pair = createPair(streamingEnabled = true)

    private val runningEncoders get() = encoders.filter { it.isStarted && !it.isClosed }

    private fun createPair(streamingEnabled: Boolean) = EncoderPair(
        createCaptureConfig(streamingEnabled),
        clock,
        onFailure = {},
        writeFrame = { output, frame -> writtenFrames += output to frame.timestampUs },
    ) { bitrateKbps, onFrame ->
        val encoder = FakeEncoder(bitrateKbps, onFrame)
        encoder.hasFailed = runningEncoders.size >= maxEncoderCount
        encoder.also(encoders::add)
    }

    private fun pollFor(durationMs: Int) = repeat(durationMs / 100) {
        pair.pollEncoders()
        clock.advanceTo(clock.monotonicUs + 100_000)
    }

    private fun startSharedEncoder(): FakeEncoder {
        maxEncoderCount = 1
        pollFor(500)
        return runningEncoders.single()
    }

    @Test
    fun `opens one encoder when streaming is off`() {
        createPair(streamingEnabled = false).pollEncoders()
        assertEquals(1, encoders.size)
    }

    @Test
    fun `routes each encoder's frames to its own output`() {
        pollFor(100)
        encoders[0].emitFrame(1, isKeyFrame = true)
        encoders[1].emitFrame(2, isKeyFrame = true)
        assertEquals(listOf(RECORDING to 1L, STREAM to 2L), writtenFrames)
    }

    @Test
    fun `keeps the recording's bit rate when the stream's falls`() {
        pollFor(100)
        pair.setStreamBitrate(1000)
        assertEquals(listOf(2000, 1000), runningEncoders.map { it.bitrateKbps })
    }

    @Test
    fun `reopens the stream's encoder at its current bit rate`() {
        pollFor(100)
        pair.setStreamBitrate(1000)
        encoders[1].hasFailed = true
        pollFor(500)
        assertEquals(1000, encoders[2].bitrateKbps)
    }

    @Test
    fun `leaves the recording's encoder open when the stream's fails`() {
        pollFor(100)
        encoders[1].hasFailed = true
        pollFor(500)
        assertFalse(encoders[0].isClosed)
    }

    @Test
    fun `returns to two encoders after a restart of the media server`() {
        pollFor(100)
        maxEncoderCount = 0
        encoders.forEach { it.hasFailed = true }
        pollFor(3000)
        maxEncoderCount = 2
        pollFor(3000)
        assertEquals(2, runningEncoders.size)
    }

    @Test
    fun `gives the last hardware encoder to the recording`() {
        pollFor(100)
        maxEncoderCount = 1
        encoders[0].hasFailed = true
        pollFor(3000)
        runningEncoders.single().emitFrame(1, isKeyFrame = false)
        assertEquals(listOf(RECORDING to 1L), writtenFrames)
    }

    @Test
    fun `shares one encoder within half a second if the second is refused`() {
        startSharedEncoder()
        assertTrue(pair.isShared)
    }

    @Test
    fun `requests a key frame when sharing starts`() {
        assertEquals(1, startSharedEncoder().keyFrameRequestCount)
    }

    @Test
    fun `starts the shared stream at a key frame without dropping a recorded frame`() {
        val encoder = startSharedEncoder()
        encoder.emitFrame(1, isKeyFrame = false)
        encoder.emitFrame(2, isKeyFrame = true)
        encoder.emitFrame(3, isKeyFrame = false)
        val expected = listOf(RECORDING to 1L, RECORDING to 2L, STREAM to 2L, RECORDING to 3L, STREAM to 3L)
        assertEquals(expected, writtenFrames)
    }

    @Test
    fun `applies the stream's bit rate to a shared encoder`() {
        val encoder = startSharedEncoder()
        pair.setStreamBitrate(1000)
        assertEquals(1000, encoder.bitrateKbps)
    }
}
