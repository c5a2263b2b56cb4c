package webcast.engine.mp4

import okio.ByteString.Companion.decodeHex
import org.junit.jupiter.api.DynamicTest.dynamicTest
import org.junit.jupiter.api.TestFactory
import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFormat
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.media.encodeSilentFrame
import webcast.support.TestClip
import webcast.support.hashPictures
import webcast.support.readDurationSec
import webcast.support.runFfmpeg
import webcast.support.splitArguments
import java.io.File
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertContentEquals
import kotlin.test.assertEquals

class Mp4WriterTest(@TempDir private val directory: File) {
    private val frames = TestClip().createFrames(6000)
    private val random = Random(1)

    private val framesByCase = mapOf(
        "both tracks" to frames,
        "B-frames" to TestClip(bFrameCount = 2).createFrames(4000),
        "1 frame per second" to TestClip(frameRate = 1).createFrames(6000),
        "a variable frame rate" to frames.map(::addJitter).sortedBy { it.timestampUs },
        "video only" to frames.filter { it is VideoFrame },
        "audio only" to frames.filter { it is AudioFrame },
        "audio that starts 50 ms after the video" to removeAudio(0, 50),
        "audio that starts 3 s after the video" to removeAudio(0, 3000),
        "video that starts 2 s after the audio" to removeVideo(0, 2000),
        "video that starts first but arrives last" to removeAudio(0, 80).applyLatency(videoMs = 400),
        "audio that starts first but arrives last" to removeVideo(0, 2000).applyLatency(audioMs = 2500),
        "a gap in the audio" to removeAudio(1000, 5000),
        "a gap in the video" to removeVideo(1000, 4000),
        "audio that ends early" to removeAudio(1000, 6000),
        "video that ends early" to removeVideo(1000, 6000),
    )

    @TestFactory
    fun `a finalized file holds every frame and states its duration`() = framesByCase.map { (name, caseFrames) ->
        dynamicTest(name) {
            val file = writeFinalizedFile(caseFrames)

            assertFilesHoldFrames(caseFrames, listOf(file))
            val spanUs = caseFrames.maxOf { it.presentationTimeUs } - caseFrames.minOf { it.presentationTimeUs }
            assertEquals(spanUs / 1e6 + 0.03, readDurationSec(file), 0.015)
        }
    }

    @Test
    fun `an unfinalized file with B-frames has its tracks in sync`() {
        val reorderedFrames = TestClip(bFrameCount = 2).createFrames(4000).filter { it.presentationTimeUs >= 66_000 }
        val file = MemoryFile().also { writeSegments(it, reorderedFrames) }

        assertFilesHoldFrames(reorderedFrames, listOf(file.saveTo(directory)))
    }

    @Test
    fun `an unfinalized file has the audio that started after its first segments`() {
        val lateAudioFrames = removeAudio(0, 700)
        val file = MemoryFile().also { writeSegments(it, lateAudioFrames) }

        assertFilesHoldFrames(lateAudioFrames, listOf(file.saveTo(directory)))
    }

    @Test
    fun `a finalized file has only the top-level boxes of an ordinary MP4 file`() {
        val trace = runFfmpeg("-v", "trace", writeFinalizedFile(frames).path, program = "ffprobe").stderr

        val types = Regex("type:'(....)' parent:'root'").findAll(trace).map { it.groupValues[1] }
        assertEquals(listOf("ftyp", "mdat", "moov"), types.toList())
    }

    @Test
    fun `seeking in a finalized file gives the picture at that time`() {
        val file = writeFinalizedFile(frames)

        val output = runFfmpeg("-ss", "5", "-i", file.path, *splitArguments("-an -frames:v 1 -f framemd5 -"))

        assertEquals(hashPictures(file)[5 * 30], output.stdout.decodeToString().trim().takeLast(32))
    }

    @Test
    fun `a gap of 30 s in the audio is filled with as many samples`() {
        val gapFrames = TestClip().createFrames(32_000).filterNot { it is AudioFrame && it.isInInterval(1000, 31_000) }

        assertEquals(32 * 48_000 * Short.SIZE_BYTES, decodeAudio(writeFinalizedFile(gapFrames)).size)
    }

    @TestFactory
    fun `the silent frame decodes to zeros`() = mapOf("mono" to "1188", "stereo" to "1190").map { (name, config) ->
        dynamicTest(name) {
            val format = AudioFormat(config.decodeHex())

            val file = writeFinalizedFile(listOf(AudioFrame(0, encodeSilentFrame(format)!!, format)))

            assertContentEquals(ByteArray(1024 * format.channelCount * Short.SIZE_BYTES), decodeAudio(file))
        }
    }

    private fun removeAudio(startMs: Long, endMs: Long) =
        frames.filterNot { it is AudioFrame && it.isInInterval(startMs, endMs) }

    private fun removeVideo(startMs: Long, endMs: Long) =
        frames.filterNot { it is VideoFrame && it.isInInterval(startMs, endMs) }

    private fun addJitter(frame: Frame): Frame = when (frame) {
        is VideoFrame -> with(frame) { VideoFrame(timestampUs + random.nextLong(30_000), data, isKeyFrame, format) }
        is AudioFrame -> frame
    }

    private fun writeFinalizedFile(frames: List<Frame>): File =
        MemoryFile().also { writeSegments(it, frames).finalizeFile() }.saveTo(directory)

    private fun decodeAudio(file: File): ByteArray = runFfmpeg("-i", file.path, "-f", "s16le", "-").stdout
}
