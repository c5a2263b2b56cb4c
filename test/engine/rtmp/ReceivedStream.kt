package webcast.engine.rtmp

import okio.Buffer
import okio.ByteString.Companion.decodeHex
import java.io.File

private val FLV_HEADER = "464c5601050000000900000000".decodeHex()
private const val TAG_HEADER_SIZE = 11

internal val RtmpMessage.isMedia get() = type == MessageType.AUDIO || type == MessageType.VIDEO
internal val RtmpMessage.isFrame get() = isMedia && payload[1].toInt() == 1

internal fun MockConnection.getFrames(type: Int) = messages.filter { it.type == type && it.isFrame }

/** Names each message of the published stream. */
internal fun MockConnection.describeStream() = messages.filter { it.isMedia || it.type == MessageType.DATA }.map {
    when {
        it.type == MessageType.DATA -> "metadata"
        it.type == MessageType.AUDIO -> if (it.isFrame) "audio frame" else "audio header"
        !it.isFrame -> "video header"
        else -> if (it.payload[0].toInt() == 0x17) "key frame" else "inter frame"
    }
}

/** Saves the received audio and video, for FFmpeg to read. */
internal fun MockConnection.saveFlv(directory: File): File {
    val flv = Buffer().write(FLV_HEADER)
    for (message in messages.filter { it.isMedia }) {
        flv.writeInt(message.type shl 24 or message.payload.size)
        flv.writeInt(message.timestampMs.toInt().rotateLeft(8)) // Timestamp, TimestampExtended
        flv.write(ByteArray(3)) // StreamID
        flv.write(message.payload).writeInt(TAG_HEADER_SIZE + message.payload.size)
    }
    return directory.resolve("connection-$index.flv").apply { writeBytes(flv.readByteArray()) }
}
