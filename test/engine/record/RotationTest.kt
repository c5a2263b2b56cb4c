package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFrame
import webcast.engine.media.VideoFrame
import webcast.engine.media.VideoOutput
import webcast.engine.mp4.applyLatency
import webcast.engine.mp4.assertFilesHoldFrames
import webcast.engine.mp4.isInInterval
import webcast.engine.mp4.selectInterval
import webcast.support.TestClip
import webcast.support.readDurationSec
import webcast.support.readPackets
import java.io.File
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class RotationTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root)
    private val clip = TestClip()

    @Test
    fun `fragments hold every frame once`() {
        val frames = clip.createFrames(10_000)

        val files = fixture.recordFrames(frames, fragmentDurationMs = 4000)

        assertEquals(listOf(0L, 4000, 8000), fixture.getStartTimesMs())
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `fragments with B-frames hold every frame once`() {
        val frames = TestClip(bFrameCount = 2).createFrames(8000)

        assertFilesHoldFrames(frames, fixture.recordFrames(frames, fragmentDurationMs = 4000))
    }

    @Test
    fun `fragmentClosed states the duration and the size of the file`() {
        val file = fixture.recordFrames(clip.createFrames(4000)).single()

        val event = fixture.waitForEvent("fragmentClosed")
        assertEquals(readDurationSec(file), event["durationMs"] as Long / 1000.0, 0.001)
        assertEquals(file.length(), event["sizeBytes"])
    }

    @Test
    fun `late key frames do not accumulate into creep`() {
        fixture.recordFrames(clip.createFrames(32_000), fragmentDurationMs = 5000)

        assertEquals(listOf(0L, 6000, 10_000, 16_000, 20_000, 26_000, 30_000), fixture.getStartTimesMs())
    }

    @Test
    fun `a key frame slightly before the deadline starts the next fragment`() {
        val frames = clip.createFrames(3900) + clip.createFrames(4000, startUs = 3_990_000)

        fixture.recordFrames(frames, fragmentDurationMs = 4000)

        assertEquals(listOf(0L, 3990), fixture.getStartTimesMs())
    }

    @Test
    fun `one key frame is requested at the deadline`() {
        val frames = clip.createFrames(4000)
        fixture.startRecording(fragmentDurationMs = 3000)

        fixture.offerFrames(frames.selectInterval(0, 3000))
        assertEquals(emptyList(), fixture.encoder.keyFrameRequests.toList())
        fixture.offerFrames(frames.selectInterval(3000, 4000))
        assertEquals(listOf(VideoOutput.RECORDING), fixture.encoder.keyFrameRequests.toList())
        fixture.stopRecording()
    }

    @Test
    fun `audio that arrives before its video is split at the key frame`() = assertAudioSplitAtKeyFrame(videoMs = 300)

    @Test
    fun `audio that arrives after its video is split at the key frame`() = assertAudioSplitAtKeyFrame(audioMs = 300)

    @Test
    fun `video alone rotates`() {
        val frames = clip.createFrames(8000).filter { it is VideoFrame }

        val files = fixture.recordFrames(frames, fragmentDurationMs = 4000)

        assertEquals(listOf(0L, 4000), fixture.getStartTimesMs())
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `audio keeps rotating while the video is absent for a whole fragment`() {
        val frames = clip.createFrames(16_000).filterNot { it is VideoFrame && it.isInInterval(2000, 14_000) }

        val files = fixture.recordFrames(frames, fragmentDurationMs = 6000)

        assertEquals(listOf(0L, 6016, 12_011), fixture.getStartTimesMs())
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `a gap in both tracks within a fragment causes no split`() {
        val frames = clip.createFrames(2000) + clip.createFrames(2000, startUs = 30_000_000)

        assertFilesHoldFrames(frames, listOf(fixture.recordFrames(frames).single()))
    }

    @Test
    fun `a fragment does not extend across a gap that passes its deadline`() {
        val framesAfterGap = clip.createFrames(4000, startUs = 60_000_000).selectInterval(61_000, 64_000)

        val files = fixture.recordFrames(clip.createFrames(1000) + framesAfterGap, fragmentDurationMs = 10_000)

        assertEquals(1.0, readDurationSec(files.first()), 0.03)
    }

    @Test
    fun `a new video format starts a new fragment`() {
        val frames = clip.createFrames(2000) + TestClip(size = "160x90").createFrames(2000, startUs = 2_000_000)

        val files = fixture.recordFrames(frames)

        assertEquals(listOf(0L, 2000), fixture.getStartTimesMs())
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `a new audio format between key frames loses no frame`() {
        val newAudio = TestClip(sampleRate = 44100).generateAudio(startUs = 1_000_000).take(129)
        val otherFrames = clip.createFrames(4000).filterNot { it is AudioFrame && it.isInInterval(1000, 4000) }
        val frames = (otherFrames + newAudio).sortedBy { it.timestampUs }

        val files = fixture.recordFrames(frames)

        assertEquals(2, files.size)
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `a new directory takes effect at the next key frame`() {
        val frames = clip.createFrames(4000)
        fixture.startRecording()
        fixture.writeFrames(frames.selectInterval(0, 1000))

        fixture.startRecording(directory = fixture.internalDirectory)
        fixture.offerFrames(frames.selectInterval(1000, 4000))
        val files = fixture.stopRecording()

        assertEquals(listOf(false, true), files.map { it.startsWith(fixture.internalDirectory) })
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `a recording that starts between key frames requests one`() {
        fixture.recordFrames(clip.createFrames(4000).selectInterval(1000, 4000))

        assertEquals(listOf(VideoOutput.RECORDING), fixture.encoder.keyFrameRequests.toList())
    }

    private fun assertAudioSplitAtKeyFrame(videoMs: Long = 0, audioMs: Long = 0) {
        val frames = clip.createFrames(6000)

        val files = fixture.recordFrames(frames.applyLatency(videoMs, audioMs), fragmentDurationMs = 4000)

        assertFilesHoldFrames(frames, files)
        assertEquals(0.0, readPackets(files[1], "v").first().ptsSec)
        assertTrue(readPackets(files[1], "a").first().ptsSec < 1024.0 / clip.sampleRate)
        assertEquals(4.0, readDurationSec(files[0]), 1024.0 / clip.sampleRate)
    }
}
