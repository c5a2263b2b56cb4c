package webcast.engine.srt

import webcast.engine.NS_PER_MS
import java.nio.ByteBuffer
import java.util.TreeMap

/** Models libsrt's receiver: cumulative ACKs, immediate and periodic NAKs, and too-late packet drop. */
internal class SimulatedReceiver(
    private val parameters: ConnectionParameters,
    private val sendFeedback: (ControlPacket) -> Unit,
) {
    private val sequenceSpace = parameters.sequenceSpace

    /** The delivery times of the packets that arrived after a gap, by index. */
    private val heldPackets = TreeMap<Long, Long>()
    private var nextIndex = 0L
    private var acknowledgedIndex = 0L

    var receivedBytes = 0L
    var skippedPacketCount = 0L

    fun receiveDatagram(datagram: ByteArray) {
        val header = ByteBuffer.wrap(datagram)
        val isControlPacket = header.getInt(0) < 0
        val index = sequenceSpace.getIndex(header.getInt(0), nextIndex)
        if (isControlPacket || index < nextIndex || index in heldPackets) return
        val expectedIndex = heldPackets.lastEntry()?.key?.plus(1) ?: nextIndex
        if (index > expectedIndex) sendNak(listOf(expectedIndex until index))
        heldPackets[index] = header.getInt(8) * 1000L + parameters.roundTripNs / 2 + parameters.latencyNs
        receivedBytes += datagram.size - HEADER_BYTES
    }

    fun runTimers(nowMs: Long) {
        while (heldPackets.isNotEmpty()) {
            val (index, deliveryTimeNs) = heldPackets.firstEntry()
            if (index != nextIndex && deliveryTimeNs > nowMs * NS_PER_MS) break
            skippedPacketCount += index - nextIndex
            nextIndex = index + 1
            heldPackets.remove(index)
        }
        val isReportDue = nowMs % REPORT_INTERVAL_MS == 0L
        if (isReportDue || (nowMs % ACK_INTERVAL_MS == 0L && nextIndex > acknowledgedIndex)) {
            sendFeedback(createAck(sequenceSpace.getSequenceNumber(nextIndex)))
            acknowledgedIndex = nextIndex
        }
        if (isReportDue && heldPackets.isNotEmpty()) {
            val gaps = (listOf(nextIndex - 1) + heldPackets.keys).zipWithNext { before, after ->
                before + 1 until after
            }
            sendNak(gaps.filterNot { it.isEmpty() })
        }
    }

    private fun sendNak(gaps: List<LongRange>) {
        val ranges = gaps.map { sequenceSpace.getSequenceNumber(it.first) to sequenceSpace.getSequenceNumber(it.last) }
        sendFeedback(createNak(*ranges.toTypedArray()))
    }

    private companion object {
        const val ACK_INTERVAL_MS = 10
        const val REPORT_INTERVAL_MS = 110
    }
}
