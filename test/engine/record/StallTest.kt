package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.Frame
import webcast.engine.media.VideoFrame
import webcast.engine.mp4.assertFilesHoldFrames
import webcast.engine.mp4.isInInterval
import webcast.engine.mp4.selectInterval
import webcast.host.DiskFault
import webcast.support.TestClip
import webcast.support.waitUntil
import java.io.File
import java.nio.ByteBuffer
import kotlin.test.Test
import kotlin.test.assertEquals

class StallTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root)
    private val frames = TestClip().createFrames(56_000).map(::padTo4Mbps)

    @Test
    fun `a stall of 30 s at 4 Mbps loses no frame`() {
        fixture.startRecording()
        fixture.writeFrames(frames.selectInterval(0, 3000))

        fixture.disk.setFault(fixture.cardDirectory, DiskFault.STALLED)
        fixture.offerFrames(frames.selectInterval(3000, 33_000))
        fixture.disk.setFault(fixture.cardDirectory, null)

        assertFilesHoldFrames(frames.selectInterval(0, 33_000), listOf(fixture.stopRecording().single()))
    }

    @Test
    fun `an overflow is reported once, and video resumes at a key frame in a new fragment`() {
        fixture.disk.setFault(fixture.cardDirectory, DiskFault.STALLED)
        fixture.startRecording()

        fixture.offerFrames(frames.selectInterval(0, 53_000))
        fixture.disk.setFault(fixture.cardDirectory, null)
        fixture.waitUntilWritten()
        fixture.offerFrames(frames.selectInterval(53_000, 56_000))
        val files = fixture.stopRecording()

        val bufferedFrameCount = frames.runningFold(0L) { total, frame -> total + frame.data.size }
            .count { it <= MAX_BUFFERED_BYTES }
        val resumedFrames = frames.selectInterval(53_000, 56_000)
            .filterNot { it is VideoFrame && it.isInInterval(53_000, 54_000) }
        assertEquals(listOf("overflow"), fixture.getErrorCauses())
        assertEquals(listOf(0L, 53_013), fixture.getStartTimesMs())
        assertFilesHoldFrames(frames.take(bufferedFrameCount) + resumedFrames, files)
    }

    @Test
    fun `a stalled card is left for the fallback before the buffer overflows`() {
        startAndStallCard(syncIntervalMs = 1000)

        fixture.offerFrames(frames.selectInterval(1000, 45_000))
        fixture.waitUntilWritten()

        assertFilesHoldFrames(frames.selectInterval(0, 45_000), fixture.stopRecording().takeLast(1))
    }

    @Test
    fun `a card that is stalled for 20 sync intervals is left although the buffer has room`() {
        startAndStallCard(syncIntervalMs = 10)

        fixture.advanceClockUntil("the backlog is written") { fixture.recorder.backlogBytes == 0L }

        assertFilesHoldFrames(frames.selectInterval(0, 1000), fixture.stopRecording().takeLast(1))
    }

    @Test
    fun `frames that wait for a stalled card follow a change of directory`() {
        startAndStallCard(syncIntervalMs = 10, fallbackDirectory = null)

        fixture.startRecording(directory = fixture.internalDirectory)
        fixture.advanceClockUntil("the backlog is written") { fixture.recorder.backlogBytes == 0L }

        assertFilesHoldFrames(frames.selectInterval(0, 1000), fixture.stopRecording().takeLast(1))
    }

    @Test
    fun `stopping on a stalled card writes the buffered frames to the fallback`() {
        startAndStallCard(syncIntervalMs = 1100)

        val stop = fixture.recorder.stopRecording()
        fixture.advanceClockUntil("the recording has stopped") { stop.isDone }

        assertFilesHoldFrames(frames.selectInterval(0, 1000), fixture.stopRecording().takeLast(1))
    }

    @Test
    fun `frames that only wait for a sync cause no overflow`() {
        fixture.monitoredDisk.blockSyncs()
        fixture.startRecording()

        for (half in frames.chunked(frames.size / 2)) {
            fixture.offerFrames(half)
            fixture.waitUntilWritten()
        }
        fixture.monitoredDisk.unblockSyncs()
        fixture.stopRecording()

        assertEquals(emptyList(), fixture.getErrorCauses())
    }

    private fun startAndStallCard(syncIntervalMs: Long, fallbackDirectory: File? = fixture.internalDirectory) {
        fixture.startRecording(fallbackDirectory = fallbackDirectory, syncIntervalMs = syncIntervalMs)
        fixture.writeFrames(frames.take(1))
        fixture.disk.setFault(fixture.cardDirectory, DiskFault.STALLED)
        fixture.offerFrames(frames.drop(1).selectInterval(0, 1000))
        waitUntil("the stall exceeds the sync interval") { !fixture.recorder.isRecording(syncIntervalMs) }
    }

    /** Appends a filler data NAL unit (ITU-T H.264, 7.3.2.7), which takes no time to encode or decode. */
    private fun padTo4Mbps(frame: Frame): Frame {
        if (frame !is VideoFrame) return frame
        val data = ByteBuffer.wrap(ByteArray(4_000_000 / 8 / 30) { 0xFF.toByte() }).put(frame.data)
        data.putInt(data.remaining() - Int.SIZE_BYTES).put(FILLER_DATA).put(data.limit() - 1, RBSP_TRAILING_BITS)
        return VideoFrame(frame.timestampUs, data.array(), frame.isKeyFrame, frame.format)
    }

    private companion object {
        const val FILLER_DATA: Byte = 12
        const val RBSP_TRAILING_BITS = 0x80.toByte()
    }
}
