package webcast.engine.srt

import webcast.engine.NS_PER_MS
import webcast.engine.media.Frame
import webcast.engine.mpegts.splitIntoBatches
import webcast.engine.uplink.PublishException
import webcast.support.TestClip
import kotlin.test.assertFailsWith

internal fun openPublisher(options: SrtOptions) = SrtPublisher(options).apply { open(listOf(LOOPBACK_ADDRESS)) {} }

/** Sends [frames], whose timestamps start at 0, in real time and closes the connection. */
internal fun publishFrames(options: SrtOptions, clip: TestClip, frames: List<Frame>) {
    val publisher = openPublisher(options)
    try {
        publisher.startStream(clip.videoFormat, clip.audioFormat)
        val startNs = System.nanoTime()
        for (batch in splitIntoBatches(frames)) {
            val dueNs = startNs + batch.first().timestampUs * 1000
            Thread.sleep(maxOf(0, (dueNs - System.nanoTime()) / NS_PER_MS))
            publisher.sendFrames(batch)
        }
    } finally {
        publisher.close()
    }
}

internal fun getOpenFailure(options: SrtOptions) = assertFailsWith<PublishException> { openPublisher(options) }
