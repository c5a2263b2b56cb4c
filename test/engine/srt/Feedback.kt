package webcast.engine.srt

import okio.Buffer
import webcast.engine.NS_PER_MS

internal fun createParameters(
    initialSequenceNumber: Int = 0,
    roundTripMs: Long = 100,
    latencyMs: Long = 1500,
    dropsLatePackets: Boolean = true,
) = ConnectionParameters(
    peerSocketId = 1,
    sequenceSpace = SequenceSpace(initialSequenceNumber),
    packetClock = PacketClock(originNs = 0),
    latencyNs = latencyMs * NS_PER_MS,
    dropsLatePackets = dropsLatePackets,
    flowWindow = MAX_FLOW_WINDOW,
    roundTripNs = roundTripMs * NS_PER_MS,
    cipher = null,
)

internal fun encodeWords(words: List<Int>) = Buffer().apply { words.forEach(::writeInt) }.readByteString()

internal fun createAck(nextSequenceNumber: Int, ackNumber: Int = 1, flowWindow: Int = MAX_FLOW_WINDOW) =
    ControlPacket(ControlType.ACK, encodeWords(listOf(nextSequenceNumber, 0, 0, flowWindow, 0, 0, 0)), ackNumber)

/** Each range is a first and a last sequence number. */
internal fun createNak(vararg ranges: Pair<Int, Int>) =
    ControlPacket(ControlType.NAK, encodeWords(ranges.flatMap { listOf(it.first or Int.MIN_VALUE, it.second) }))

internal fun ControlPacket.toDatagram() = encode(timestamp = 0, destinationSocketId = 0)

internal fun ByteArray.toBuffer() = Buffer().write(this)
