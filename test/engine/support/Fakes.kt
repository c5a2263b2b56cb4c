package webcast.support

import webcast.engine.EventSink
import webcast.engine.media.EncoderControl
import webcast.engine.media.VideoOutput
import java.util.concurrent.ConcurrentLinkedQueue

class FakeEventSink : EventSink {
    private val events = ConcurrentLinkedQueue<Pair<String, Map<String, Any?>>>()

    override fun emitEvent(name: String, fields: Map<String, Any?>) {
        events += name to fields
    }

    fun getEvents(name: String): List<Map<String, Any?>> = events.filter { it.first == name }.map { it.second }
}

class FakeEncoderControl : EncoderControl {
    val keyFrameRequests = ConcurrentLinkedQueue<VideoOutput>()
    val bitrateRequestsKbps = ConcurrentLinkedQueue<Int>()

    override fun requestKeyFrame(output: VideoOutput) {
        keyFrameRequests += output
    }

    override fun setStreamBitrate(bitrateKbps: Int) {
        bitrateRequestsKbps += bitrateKbps
    }
}
