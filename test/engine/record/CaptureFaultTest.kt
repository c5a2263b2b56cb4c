package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.AudioFrame
import webcast.engine.media.Frame
import webcast.engine.media.MediaInput
import webcast.engine.media.VideoFrame
import webcast.engine.media.VideoOutput
import webcast.engine.media.toAnnexB
import webcast.engine.mp4.assertFilesHoldFrames
import webcast.engine.mp4.isInInterval
import webcast.support.TestClip
import java.io.File
import kotlin.test.Test

/** From the encoders' output to the file. */
class CaptureFaultTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root)
    private val clip = TestClip()

    @Test
    fun `a camera switch with a gap and a new clock base continues in the same file`() {
        val frames = clip.createFrames(4000).filterNot { it is VideoFrame && it.isInInterval(1200, 2000) }

        val files = recordEncoderOutput(frames) { it is VideoFrame && it.timestampUs >= 2_000_000 }

        assertFilesHoldFrames(frames, listOf(files.single()))
    }

    @Test
    fun `audio that returns after 30 s with a new clock base is in sync`() {
        val frames = clip.createFrames(32_000).filterNot { it is AudioFrame && it.isInInterval(1000, 31_000) }

        val files = recordEncoderOutput(frames) { it is AudioFrame && it.timestampUs >= 31_000_000 }

        assertFilesHoldFrames(frames, listOf(files.single()))
    }

    private fun recordEncoderOutput(frames: List<Frame>, hasNewClockBase: (Frame) -> Boolean): List<File> {
        val outputs = setOf(VideoOutput.RECORDING)
        val input = MediaInput(
            fixture.clock,
            onFrame = { output, frame -> if (output in outputs) fixture.recorder.offerFrame(frame) },
            onActivityResumed = {},
        )
        fixture.startRecording()
        input.openTracks()
        input.writeVideo(outputs, clip.videoFormat.toAnnexB(), timestampUs = 0)
        input.writeAudioConfig(clip.audioFormat.audioSpecificConfig.toByteArray())
        for (frame in frames) {
            fixture.clock.advanceTo(frame.timestampUs)
            val timestampUs = frame.timestampUs + if (hasNewClockBase(frame)) 86_400_000_000 else 0
            when (frame) {
                is VideoFrame -> input.writeVideo(outputs, frame.toAnnexB(), timestampUs)
                is AudioFrame -> input.writeAudio(frame.data, timestampUs)
            }
        }
        return fixture.stopRecording()
    }
}
