package webcast.engine.uplink

import webcast.engine.media.VideoFrame
import webcast.support.TestClip
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertTrue

class SendQueueTest {
    @Test
    fun `past its size limit the queue keeps the newest video, from a key frame on`() {
        val data = ByteArray(100_000)
        val frames = List(600) { VideoFrame(it * 33_333L, data, isKeyFrame = it % 60 == 0, TestClip().videoFormat) }

        val queue = SendQueue(frames.map { QueuedFrame(it, arrivalNs = 0) })

        assertEquals(frames.takeLast(60), queue.toList().map { it.frame })
    }

    @Test
    fun `past its frame limit the queue keeps the newest audio`() {
        val frames = TestClip().generateAudio().take(10_000).toList()

        val queue = SendQueue(frames.map { QueuedFrame(it, arrivalNs = 0) })

        assertTrue(frames.takeLast(SendQueue.MAX_FRAME_COUNT) == queue.toList().map { it.frame })
    }
}
