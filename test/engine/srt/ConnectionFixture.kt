package webcast.engine.srt

import webcast.engine.NS_PER_MS

/** A connection in virtual time whose feedback the test writes. Sequence numbers start at 0. */
internal class ConnectionFixture(parameters: ConnectionParameters = createParameters()) {
    private val sentDatagrams = mutableListOf<ByteArray>()
    private val connection = SrtConnection(parameters, startNs = 0, sentDatagrams::add)
    var nowNs = 0L
    val progress get() = connection.getProgress()

    /** Of every data packet sent, retransmissions included. */
    val sentSequenceNumbers get() = sentDatagrams.map { it.toBuffer().readInt() }.filter { it >= 0 }

    fun getSentPackets(type: ControlType) =
        sentDatagrams.mapNotNull { decodeControlPacket(it.toBuffer()) }.filter { it.type == type }

    /** Each packet holds [MEDIA_BYTES_PER_PACKET]. */
    fun sendPackets(packetCount: Int) {
        repeat(packetCount) { connection.enqueueData(ByteArray(188), MEDIA_BYTES_PER_PACKET, nowNs) }
        advanceTime(durationMs = 10)
    }

    fun receiveDatagram(datagram: ByteArray) {
        connection.receiveDatagram(datagram.toBuffer(), nowNs)
        connection.sendDuePackets(nowNs)
    }

    fun receivePacket(packet: ControlPacket) = receiveDatagram(packet.toDatagram())

    fun advanceTime(durationMs: Int) = repeat(durationMs) {
        nowNs += NS_PER_MS
        connection.sendDuePackets(nowNs)
    }
}

internal const val MEDIA_BYTES_PER_PACKET = 100L
