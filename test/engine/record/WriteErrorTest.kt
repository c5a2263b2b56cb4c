package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.mp4.applyLatency
import webcast.engine.mp4.assertFilesHoldFrames
import webcast.engine.mp4.selectInterval
import webcast.host.DiskFault
import webcast.support.TestClip
import webcast.support.waitUntil
import java.io.File
import java.io.IOException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNull
import kotlin.test.assertTrue

class WriteErrorTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root)
    private val card = fixture.cardDirectory
    private val frames = TestClip().createFrames(14_000)
    private val earlyFrames = frames.selectInterval(0, 9000)
    private val lateFrames = frames.selectInterval(9000, 14_000)

    @Test
    fun `after the card is removed, every frame is on the card or in the fallback once`() {
        val arrivingFrames = frames.applyLatency(audioMs = 200)
        fixture.startRecording(fallbackDirectory = fixture.internalDirectory)
        fixture.writeAndSyncFrames(arrivingFrames.take(400))
        fixture.writeFrames(arrivingFrames.subList(400, 450))

        fixture.disk.setFault(card, DiskFault.REMOVED)
        fixture.offerFrames(arrivingFrames.drop(450))
        val files = stopAndRepair()

        assertEquals(listOf(true, false), files.map { it.startsWith(card) })
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `a write error is reported with its directory`() {
        fixture.disk.setFault(card, DiskFault.REMOVED)
        fixture.startRecording(fallbackDirectory = fixture.internalDirectory)

        fixture.offerFrames(frames)
        fixture.stopRecording()

        val error = fixture.events.getEvents("error").single()
        assertEquals(listOf("storage", "writeFailed", card.path), listOf("code", "cause", "directory").map(error::get))
    }

    @Test
    fun `a failed sync moves the unsynced frames to the fallback`() {
        startWithEarlyFrames(fallbackDirectory = fixture.internalDirectory)
        fixture.monitoredDisk.blockSyncs()
        fixture.writeFrames(lateFrames)
        waitUntil("a sync is blocked") { fixture.monitoredDisk.isSyncBlocked }

        fixture.monitoredDisk.failBlockedSyncs(IOException("Input/output error"))
        val files = stopAndRepair()

        assertTrue(fixture.getStartTimesMs()[1] <= 9000)
        assertFilesHoldFrames(frames, files)
    }

    @Test
    fun `an error during finalizing loses no frame`() {
        startWithEarlyFrames(fallbackDirectory = fixture.internalDirectory)
        fixture.writeFrames(frames.selectInterval(9000, 9500))

        fixture.disk.setFault(card, DiskFault.REMOVED)

        assertFilesHoldFrames(frames.selectInterval(0, 9500), stopAndRepair())
    }

    @Test
    fun `releasing a directory closes its descriptor without waiting for a frame`() {
        startWithEarlyFrames(fallbackDirectory = fixture.internalDirectory)

        fixture.recorder.releaseDirectory(card)

        waitUntil("no file on the card is open") { fixture.monitoredDisk.openFiles.none { it.startsWith(card) } }
        fixture.stopRecording()
    }

    @Test
    fun `releasing a directory continues in the fallback although a write never returns`() {
        startWithEarlyFrames(fallbackDirectory = fixture.internalDirectory)
        fixture.disk.setFault(card, DiskFault.STALLED)
        fixture.offerFrames(lateFrames)

        fixture.recorder.releaseDirectory(card)

        assertFilesHoldFrames(frames, stopAndRepair())
    }

    @Test
    fun `releasing another directory has no effect`() {
        fixture.startRecording()
        fixture.writeFrames(frames.take(1))

        fixture.recorder.releaseDirectory(File(card.path.dropLast(1)))
        fixture.offerFrames(frames.drop(1))

        assertEquals(1, fixture.stopRecording().size)
        assertEquals(emptyList(), fixture.getErrorCauses())
    }

    @Test
    fun `without a fallback, frames wait for a full disk to get space`() {
        startWithEarlyFrames(fallbackDirectory = null)
        fixture.disk.setFault(card, DiskFault.FULL)
        fixture.offerFrames(lateFrames)
        fixture.waitForEvent("error")

        fixture.disk.setFault(card, null)
        fixture.advanceClockUntil("a retry writes the backlog") { fixture.recorder.backlogBytes == 0L }

        assertFilesHoldFrames(frames, stopAndRepair())
    }

    @Test
    fun `failed attempts leave no file and cause one error`() {
        fixture.disk.setFault(card, DiskFault.FULL)
        fixture.startRecording()
        fixture.offerFrames(frames)
        fixture.waitForEvent("error")

        fixture.stopRecording()

        assertEquals(emptyList(), fixture.listFiles())
        assertEquals(listOf("writeFailed"), fixture.getErrorCauses())
    }

    @Test
    fun `frames that reach no other file are not trimmed from the abandoned one`() {
        startWithEarlyFrames(fallbackDirectory = fixture.internalDirectory)

        fixture.disk.setFault(fixture.internalDirectory, DiskFault.FULL)
        fixture.disk.setFault(card, DiskFault.FULL)
        fixture.offerFrames(lateFrames)
        val files = stopAndRepair()

        assertNull(fixture.waitForEvent("fragmentClosed")["continuedAtMs"])
        assertFilesHoldFrames(earlyFrames, files)
    }

    @Test
    fun `a directory that cannot be created leads to the fallback`() {
        card.writeText("A file in place of the directory")
        fixture.startRecording(fallbackDirectory = fixture.internalDirectory)

        fixture.offerFrames(earlyFrames)

        assertFilesHoldFrames(earlyFrames, fixture.stopRecording())
    }

    private fun startWithEarlyFrames(fallbackDirectory: File?) {
        fixture.startRecording(fallbackDirectory = fallbackDirectory)
        fixture.writeAndSyncFrames(earlyFrames)
    }

    private fun stopAndRepair(): List<File> {
        val files = fixture.stopRecording()
        waitUntil("every file is closed") { fixture.monitoredDisk.openFiles.isEmpty() }
        fixture.disk.setFault(card, null)
        fixture.repairAbandonedFragments()
        return files
    }
}
