package webcast.host

import com.google.gson.Gson
import webcast.engine.Engine
import webcast.engine.Parameters
import webcast.engine.media.VideoOutput
import java.io.DataInputStream
import java.io.EOFException
import java.io.File
import java.io.InputStream

/** Reads the binary messages that `host-protocol.ts` encodes, and passes each to its receiver. */
class MessageReader(
    stream: InputStream,
    private val engine: Engine,
    private val clock: ManualClock,
    private val disk: FaultyDisk,
    private val output: MessageWriter,
) {
    /** The ordinal is the message's first byte. */
    private enum class MessageType { CLOCK, COMMAND, DISK_FAULT, VIDEO, AUDIO_CONFIG, AUDIO }

    private val input = DataInputStream(stream.buffered(BUFFER_BYTES))
    private val gson = Gson()

    /** Returns at the end of input. */
    fun readMessages() {
        try {
            while (true) readMessage()
        } catch (_: EOFException) {
            return
        }
    }

    private fun readMessage(): Unit = when (MessageType.entries[input.readUnsignedByte()]) {
        MessageType.CLOCK -> {
            clock.wallOffsetMs = readNumber()
            clock.advanceTo(readNumber())
        }
        MessageType.COMMAND -> {
            val id = readNumber()
            val command = readJson()
            engine.executeCommand(command["name"] as String, command["parameters"] as Map<*, *>) { result ->
                output.writeReply(id, result)
            }
        }
        MessageType.DISK_FAULT -> {
            val parameters = Parameters(readJson())
            val fault = parameters.getStringOrNull("fault")?.let { DiskFault.valueOf(it.uppercase()) }
            disk.setFault(File(parameters.getString("directory")), fault)
        }
        MessageType.VIDEO -> engine.input.writeVideo(
            outputs = ENCODER_OUTPUTS[readNumber().toInt()],
            timestampUs = readNumber(),
            compositionOffsetUs = readNumber(),
            annexB = readPayload(),
        )
        MessageType.AUDIO_CONFIG -> engine.input.writeAudioConfig(readPayload())
        MessageType.AUDIO -> engine.input.writeAudio(timestampUs = readNumber(), data = readPayload())
    }

    private fun readNumber(): Long = Math.round(input.readDouble())

    private fun readPayload(): ByteArray = ByteArray(readNumber().toInt()).also(input::readFully)

    private fun readJson(): Map<*, *> = gson.fromJson(readPayload().decodeToString(), Map::class.java)

    private companion object {
        const val BUFFER_BYTES = 64 * 1024

        /** Indexed as `VIDEO_ENCODERS` in `host-protocol.ts`. */
        val ENCODER_OUTPUTS =
            listOf(setOf(VideoOutput.RECORDING), setOf(VideoOutput.STREAM), VideoOutput.entries.toSet())
    }
}
