package webcast.engine.record

import org.junit.jupiter.api.io.TempDir
import webcast.engine.media.VideoFrame
import webcast.engine.mp4.assertFilesHoldFrames
import webcast.engine.mp4.isInInterval
import webcast.engine.mp4.selectInterval
import webcast.support.TestClip
import webcast.support.readPackets
import webcast.support.waitUntil
import java.io.File
import kotlin.test.AfterTest
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

/** What a kill leaves is what another process reads from the open file. */
class DurabilityTest(@TempDir root: File) {
    private val fixture = RecorderFixture(root)
    private val disk = fixture.monitoredDisk
    private val frames = TestClip().createFrames(7000)

    @AfterTest
    fun stopRecording() {
        disk.unblockSyncs()
        fixture.stopRecording()
    }

    @Test
    fun `the open file gets every frame after frames and the session clock stop`() {
        fixture.startRecording()

        fixture.writeFrames(frames.selectInterval(0, 50))

        assertFilesHoldFrames(frames.selectInterval(0, 50), fixture.listFiles())
    }

    @Test
    fun `a blocked sync delays no write`() {
        disk.blockSyncs()
        fixture.startRecording()

        fixture.writeFrames(frames)

        waitUntil("a sync is blocked") { disk.isSyncBlocked }
        assertFilesHoldFrames(frames, fixture.listFiles())
    }

    @Test
    fun `blocked finalizing of one fragment delays no write to the next`() {
        disk.blockSyncs()
        fixture.startRecording(fragmentDurationMs = 4000)

        fixture.writeFrames(frames)

        assertEquals(emptyList(), fixture.events.getEvents("fragmentClosed"))
        assertFilesHoldFrames(frames, fixture.listFiles().sorted())
    }

    @Test
    fun `audio that waits for a split is written when the video stops`() {
        val offeredFrames = frames.selectInterval(0, 5000).filterNot { it is VideoFrame && it.isInInterval(3900, 5000) }
        fixture.startRecording(fragmentDurationMs = 4000)

        fixture.writeFrames(offeredFrames)

        val audioFrameCount = offeredFrames.count { it !is VideoFrame }
        waitUntil("all audio is written") { readPackets(fixture.listFiles().single(), "a").size == audioFrameCount }
    }

    @Test
    fun `a sync starts within the sync interval on the session clock`() {
        val longFrames = TestClip().createFrames(60_000)
        fixture.startRecording(syncIntervalMs = 60_000)
        fixture.writeFrames(longFrames.take(1))

        disk.blockSyncs()
        fixture.offerFrames(longFrames.drop(1))

        waitUntil("a sync starts") { disk.isSyncBlocked }
    }

    @Test
    fun `a sync follows the last write although the session clock stops`() {
        fixture.startRecording(syncIntervalMs = 200)

        fixture.writeFrames(frames.take(1))

        waitUntil("the file is synced") { disk.areOpenFilesSynced }
    }

    @Test
    fun `a file is in use until it is reported as closed`() {
        fixture.startRecording()
        fixture.writeFrames(frames.take(1))
        val file = fixture.listFiles().single()

        assertTrue(fixture.recorder.isWriting(file))
        fixture.stopRecording()
        assertFalse(fixture.recorder.isWriting(file))
    }

    @Test
    fun `stopping closes every descriptor`() {
        fixture.recordFrames(frames, fragmentDurationMs = 2000)

        assertEquals(emptySet(), disk.openFiles)
    }
}
