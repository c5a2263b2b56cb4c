package webcast.engine.mp4

import okio.ByteString.Companion.toByteString
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.media.encodeSilentFrame
import webcast.support.ProbedPacket
import webcast.support.TestClip
import webcast.support.getDecodeErrors
import webcast.support.md5
import webcast.support.readPackets
import java.io.File
import kotlin.test.assertEquals
import kotlin.test.assertTrue

/** Edit lists count in milliseconds. */
private const val TIMESTAMP_TOLERANCE_SEC = 0.002

private val silenceMd5 by lazy { encodeSilentFrame(TestClip().audioFormat)!!.toByteString().md5().hex() }

fun Frame.isInInterval(startMs: Long, endMs: Long): Boolean = timestampUs in startMs * 1000..<endMs * 1000

fun List<Frame>.selectInterval(startMs: Long, endMs: Long): List<Frame> = filter { it.isInInterval(startMs, endMs) }

/** Reorders the frames as encoders with these latencies deliver them. */
fun List<Frame>.applyLatency(videoMs: Long = 0, audioMs: Long = 0): List<Frame> =
    sortedBy { it.timestampUs + 1000 * if (it is VideoFrame) videoMs else audioMs }

/**
 * Asserts with FFmpeg that each of [files] decodes alone and starts at zero, and that together they hold each of
 * [frames] once, in order and at its own time. Inserted silence is ignored.
 */
fun assertFilesHoldFrames(frames: List<Frame>, files: List<File>) {
    val expectedVideo = ArrayDeque(frames.filter { it is VideoFrame })
    val expectedAudio = ArrayDeque(frames.filter { it is AudioFrame })
    for (file in files) {
        assertEquals("", getDecodeErrors(file), file.name)
        val video = readPackets(file, "v")
        val audio = readPackets(file, "a")
        assertTrue(video.isEmpty() || video.first().isKeyFrame, "${file.name} starts without a key frame")
        assertEquals(0.0, (video + audio).minOf { it.ptsSec }, TIMESTAMP_TOLERANCE_SEC, "Start of ${file.name}")
        val originsSec =
            matchPackets(video, expectedVideo) + matchPackets(audio.filter { it.md5 != silenceMd5 }, expectedAudio)
        assertEquals(originsSec.min(), originsSec.max(), TIMESTAMP_TOLERANCE_SEC, "Timestamps of ${file.name}")
    }
    assertEquals(0 to 0, expectedVideo.size to expectedAudio.size, "Missing video and audio frames")
}

/** Consumes a frame for each packet. Returns the session time at which each packet implies that its file starts. */
private fun matchPackets(packets: List<ProbedPacket>, expectedFrames: ArrayDeque<Frame>): List<Double> =
    packets.map { packet ->
        val frame = expectedFrames.removeFirstOrNull()
        assertEquals(frame?.md5, packet.md5, "Packet at ${packet.ptsSec} s")
        frame!!.presentationTimeUs / 1e6 - packet.ptsSec
    }
