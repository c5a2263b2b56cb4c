package webcast.engine.rtmp

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.uplink.UplinkFixture
import webcast.support.TestClip
import webcast.support.getDecodeErrors
import webcast.support.md5
import webcast.support.readPackets
import webcast.support.splitArguments
import webcast.support.waitUntil
import java.io.File
import java.util.concurrent.TimeUnit
import kotlin.math.roundToLong
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

/** Publishes to FFmpeg's own RTMP server, and checks the file that it saved. */
internal class FfmpegServerTest : UplinkFixture() {
    @TempDir
    lateinit var directory: File

    @Test
    fun `every frame arrives unchanged and decodes`() {
        val frames = TestClip().createFrames(durationMs = 6000)

        val file = publishToFfmpeg(frames)

        assertEquals(frames.filterIsInstance<VideoFrame>().map { it.md5 }, readPackets(file, "v").map { it.md5 })
        assertEquals(frames.filterIsInstance<AudioFrame>().map { it.md5 }, readPackets(file, "a").map { it.md5 })
        assertEquals("", getDecodeErrors(file))
    }

    @Test
    fun `B-frames keep their presentation times`() {
        val frames = TestClip(bFrameCount = 2).createFrames(durationMs = 4000)

        val file = publishToFfmpeg(frames)

        assertEquals(getPresentationTimesMs(frames), readPresentationTimesMs(file))
    }

    @Test
    fun `frames of several chunks arrive on time across the 24-bit timestamp limit and after a longer gap`() {
        val startTimesMs = listOf(0, 0xFFFFFF - 1000L, TimeUnit.HOURS.toMillis(21))
        val frames = startTimesMs.flatMap {
            TestClip(bitrateKbps = 2000).createFrames(
                durationMs = 2000,
                startUs =
                it * 1000,
            )
        }

        val file = publishToFfmpeg(frames)

        assertEquals(getPresentationTimesMs(frames), readPresentationTimesMs(file))
    }

    private fun getPresentationTimesMs(frames: List<Frame>) =
        frames.filterIsInstance<VideoFrame>().map { (it.timestampUs + it.compositionOffsetUs) / 1000 }

    private fun readPresentationTimesMs(file: File) = readPackets(file, "v").map { (it.ptsSec * 1000).roundToLong() }

    private fun publishToFfmpeg(frames: List<Frame>): File {
        val endpoint = startServer().apply { close() }.endpoint
        val file = directory.resolve("received.flv")
        val options = "-v quiet -listen 1 -i rtmp://127.0.0.1:${endpoint["port"]}/live/$STREAM_KEY -copyts -c copy"
        val ffmpeg = ProcessBuilder("ffmpeg", *splitArguments(options), file.path).start()
        closeAfterTest(AutoCloseable(ffmpeg::destroyForcibly))

        // FFmpeg serves one connection, so only a real attempt can tell whether it listens yet.
        waitUntil("FFmpeg listens") {
            uplink.endSession()
            offerFrames(frames.take(2))
            connect(endpoint)
            waitUntil("the attempt fails or starts its stream") {
                getStatus()["linkState"] == "idle" || isStreamStarted
            }
            isStreamStarted
        }
        offerFrames(frames.drop(2))
        waitUntilDelivered(frames)
        uplink.disconnect()
        assertTrue(ffmpeg.waitFor(20, TimeUnit.SECONDS))
        return file
    }
}
