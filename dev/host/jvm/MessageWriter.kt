package webcast.host

import com.google.gson.GsonBuilder
import webcast.engine.CommandResult
import webcast.engine.EventSink
import webcast.engine.media.EncoderControl
import webcast.engine.media.VideoOutput
import java.io.OutputStream

/** Writes the `HostMessage`s of `host-protocol.ts`, one JSON object per line. */
class MessageWriter(private val output: OutputStream) :
    EventSink,
    EncoderControl {
    private val gson = GsonBuilder().serializeNulls().create()

    override fun emitEvent(name: String, fields: Map<String, Any?>) {
        writeMessage("type" to "engineEvent", "name" to name, "fields" to fields)
    }

    override fun requestKeyFrame(output: VideoOutput) {
        writeMessage("type" to "keyFrameRequested", "output" to output.name.lowercase())
    }

    override fun setStreamBitrate(bitrateKbps: Int) {
        writeMessage("type" to "bitrateRequested", "bitrateKbps" to bitrateKbps)
    }

    fun writeReply(id: Long, result: Result<CommandResult>) {
        val error = result.exceptionOrNull()?.toString()
        writeMessage("type" to "reply", "id" to id, "result" to result.getOrNull(), "error" to error)
    }

    @Synchronized
    private fun writeMessage(vararg fields: Pair<String, Any?>) {
        output.write("${gson.toJson(mapOf(*fields))}\n".toByteArray())
        output.flush()
    }
}
