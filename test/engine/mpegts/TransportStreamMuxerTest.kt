package webcast.engine.mpegts

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.support.TestClip
import webcast.support.getDecodeErrors
import webcast.support.hashPictures
import webcast.support.md5
import webcast.support.readPackets
import webcast.support.runFfmpeg
import java.io.File
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals

class TransportStreamMuxerTest {
    @TempDir
    lateinit var directory: File

    private val clip = TestClip()

    @Test
    fun `both tracks decode without an error`() {
        val file = writeStream(muxInBatches(clip.createFrames(durationMs = 4000)))

        assertEquals("", getDecodeErrors(file))
        assertEquals(120, hashPictures(file).size)
    }

    @Test
    fun `audio frames come out unchanged`() {
        val frames = clip.createFrames(durationMs = 2000)
        val mp4File = File(directory, "audio.mp4")

        runFfmpeg("-i", writeStream(muxInBatches(frames)).path, "-vn", "-c", "copy", mp4File.path)

        assertEquals(frames.filterIsInstance<AudioFrame>().map { it.md5 }, readPackets(mp4File, "a").map { it.md5 })
    }

    @Test
    fun `B-frames keep their presentation times`() {
        val frames = TestClip(bFrameCount = 2).createFrames(durationMs = 2000)

        val expectedTimesUs = frames.filterIsInstance<VideoFrame>().map { it.timestampUs + it.compositionOffsetUs }
        assertPresentationTimes(expectedTimesUs, frames, "v")
    }

    @Test
    fun `audio keeps its times across a gap inside a batch`() {
        val frames = clip.createFrames(2000).filterNot { it is AudioFrame && it.timestampUs in 520_000..570_000 }

        assertPresentationTimes(frames.filterIsInstance<AudioFrame>().map { it.timestampUs }, frames, "a")
    }

    @Test
    fun `times keep rising across the wrap of the 33-bit clock`() {
        val wrapUs = (1L shl 33) * 100 / 9
        val muxer = TransportStreamMuxer(ElementaryStream.entries.toSet())
        muxer.muxFrames(clip.createFrames(durationMs = 100))

        val file = writeStream(muxer.muxFrames(clip.createFrames(durationMs = 4000, startUs = wrapUs - 2_000_000)))

        val intervalsMs = readPackets(file, "v").zipWithNext { first, second -> (second.dtsSec - first.dtsSec) * 1000 }
        assertEquals(List(119) { 33 }, intervalsMs.map { it.toInt() })
    }

    @Test
    fun `a stream cut at any byte decodes from the next key frame`() {
        val stream = muxInBatches(clip.createFrames(durationMs = 4000))
        val expectedPictures = hashPictures(writeStream(stream)).takeLast(60)
        val secondKeyFrameOffset = muxInBatches(clip.createFrames(durationMs = 2000)).size
        val random = Random(1)

        for (offset in List(3) { random.nextInt(secondKeyFrameOffset) } + secondKeyFrameOffset) {
            val pictures = hashPictures(writeStream(stream.copyOfRange(offset, stream.size)))

            assertEquals(expectedPictures, pictures, "Cut at byte $offset")
        }
    }

    @Test
    fun `a missing track is not declared`() {
        val stream = muxInBatches(clip.generateVideo().take(30).toList(), setOf(ElementaryStream.VIDEO))

        val arguments = arrayOf("-show_entries", "format=nb_streams", "-of", "csv=p=0", writeStream(stream).path)
        assertEquals("1", runFfmpeg(*arguments, program = "ffprobe").stdout.decodeToString().trim())
    }

    @Test
    fun `a stream without video carries all of its audio`() {
        val stream = muxInBatches(clip.generateAudio().take(100).toList(), setOf(ElementaryStream.AUDIO))

        assertEquals(100, readPackets(writeStream(stream), "p:1:a").size)
    }

    private fun writeStream(stream: ByteArray) = File(directory, "stream.ts").apply { writeBytes(stream) }

    private fun assertPresentationTimes(expectedTimesUs: List<Long>, frames: List<Frame>, streamSpecifier: String) {
        val packets = readPackets(writeStream(muxInBatches(frames)), streamSpecifier)
        assertEquals(expectedTimesUs.size, packets.size)
        for ((expectedUs, packet) in expectedTimesUs.zip(packets)) {
            val expectedSec = (expectedUs - expectedTimesUs.first()) / 1e6
            assertEquals(expectedSec, packet.ptsSec - packets.first().ptsSec, absoluteTolerance = 0.001)
        }
    }
}
