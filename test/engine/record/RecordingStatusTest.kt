package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.mp4.selectInterval
import webcast.host.DiskFault
import webcast.support.TestClip
import webcast.support.waitUntil
import java.io.File
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class RecordingStatusTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root).apply { startRecording(fragmentDurationMs = 20_000) }
    private val frames = TestClip().createFrames(90_000)

    @AfterTest
    fun stopRecording() {
        fixture.disk.setFault(fixture.cardDirectory, null)
        fixture.monitoredDisk.unblockSyncs()
        fixture.stopRecording()
    }

    @Test
    fun `the status is false until the first write completes`() {
        fixture.disk.setFault(fixture.cardDirectory, DiskFault.STALLED)
        fixture.offerFrames(frames.selectInterval(0, 1000))
        assertFalse(isRecording())

        fixture.disk.setFault(fixture.cardDirectory, null)
        fixture.waitUntilWritten()
        assertTrue(isRecording())
    }

    @Test
    fun `the status is false after a write error without a fallback`() {
        fixture.writeFrames(frames.selectInterval(0, 1000))

        fixture.disk.setFault(fixture.cardDirectory, DiskFault.FULL)
        fixture.offerFrames(frames.selectInterval(1000, 2000))

        waitUntil("the status is false") { !isRecording() }
    }

    @Test
    fun `the status is false once frames have stopped for the timeout`() {
        fixture.writeFrames(frames.selectInterval(0, 1000))

        fixture.clock.advanceTo(62_000_000)

        assertFalse(isRecording())
    }

    @Test
    fun `the status is false while a write is stalled`() {
        fixture.writeFrames(frames.selectInterval(0, 1000))

        fixture.disk.setFault(fixture.cardDirectory, DiskFault.STALLED)
        fixture.offerFrames(frames.selectInterval(1000, 1500))

        waitUntil("the status is false") { !isRecording(timeoutMs = 100) }
    }

    @Test
    fun `the status is false while a sync is stalled, although writes complete`() {
        fixture.monitoredDisk.blockSyncs()

        fixture.writeFrames(frames.selectInterval(0, 5000))

        waitUntil("the status is false") { !isRecording(timeoutMs = 100) }
    }

    @Test
    fun `the status stays true through rotations and a sync that is slow only on the session clock`() {
        fixture.monitoredDisk.blockSyncs()
        fixture.writeFrames(frames.selectInterval(0, 5000))

        for (frame in frames.selectInterval(5000, 90_000)) {
            fixture.offerFrames(listOf(frame))
            assertTrue(isRecording(), "At ${frame.timestampUs} us")
        }
    }

    private fun isRecording(timeoutMs: Long = 60_000): Boolean = fixture.recorder.isRecording(timeoutMs)
}
