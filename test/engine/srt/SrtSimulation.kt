package webcast.engine.srt

import webcast.engine.NS_PER_MS
import kotlin.random.Random

/** A connection and a [SimulatedReceiver] in virtual time, joined by a link with a drop-tail bottleneck. */
internal class SrtSimulation(
    var roundTripMs: Long,
    var linkKbps: Int = 20_000,
    var lossRatio: Double = 0.0,
    private val maxQueueMs: Long = 500,
    /** The upload's extra delay is drawn from 0 to this every 100 ms. Packets stay in order. */
    private val jitterMs: Int = 0,
    seed: Int = 1,
    /** Longer than [roundTripMs] if a handshake packet was lost. */
    handshakeMs: Long = roundTripMs,
) {
    private class Transit(val datagram: ByteArray, val arrivalNs: Long)

    private val random = Random(seed)
    private val uploads = ArrayDeque<Transit>()
    private val downloads = ArrayDeque<Transit>()
    private var nowNs = 0L
    private var linkFreeNs = 0L
    private var extraDelayNs = 0L

    private val parameters = createParameters(SEQUENCE_NUMBER_MASK - random.nextInt(1000), handshakeMs)
    private val connection = SrtConnection(parameters, nowNs, ::uploadDatagram)
    val receiver = SimulatedReceiver(parameters) { propagateDatagram(it.toDatagram(), downloads, nowNs) }
    val progress get() = connection.getProgress()

    /** All that the connection has sent, with headers and retransmissions. */
    var sentBytes = 0L

    /**
     * Offers data as the uplink does: a batch every 100 ms, withheld while [maxInFlightBytes] are in flight. A key
     * frame every 2 s has a quarter of the bytes.
     */
    fun runStream(durationMs: Long, bitrateKbps: Int, maxInFlightBytes: Long = Long.MAX_VALUE) {
        val bytesPerKeyFrameInterval = bitrateKbps * 2000 / 8
        runBatches(durationMs) { elapsedMs ->
            when {
                progress.inFlightBytes >= maxInFlightBytes -> 0
                elapsedMs % 2000 == 0L -> bytesPerKeyFrameInterval / 4
                else -> bytesPerKeyFrameInterval * 3 / 4 / 19
            }
        }
    }

    /** Every 100 ms, sends as many bytes as [takeBatch] returns. */
    fun runBatches(durationMs: Long, takeBatch: (elapsedMs: Long) -> Int) {
        for (elapsedMs in 0 until durationMs) {
            val byteCount = if (elapsedMs % 100 == 0L) takeBatch(elapsedMs) else 0
            if (byteCount > 0) connection.enqueueData(ByteArray(byteCount), byteCount.toLong(), nowNs)
            advanceOneMillisecond()
        }
    }

    fun drainLink() = runStream(durationMs = 5000, bitrateKbps = 0)

    private fun advanceOneMillisecond() {
        nowNs += NS_PER_MS
        if (jitterMs > 0 && nowNs % (100 * NS_PER_MS) == 0L) extraDelayNs = random.nextInt(jitterMs) * NS_PER_MS
        deliverArrivals(uploads, receiver::receiveDatagram)
        receiver.runTimers(nowNs / NS_PER_MS)
        deliverArrivals(downloads) { connection.receiveDatagram(it.toBuffer(), nowNs) }
        connection.sendDuePackets(nowNs)
    }

    private fun uploadDatagram(datagram: ByteArray) {
        sentBytes += datagram.size
        if (linkFreeNs - nowNs > maxQueueMs * NS_PER_MS) return
        linkFreeNs = maxOf(linkFreeNs, nowNs) + (datagram.size + IP_AND_UDP_HEADER_BYTES) * 8 * NS_PER_MS / linkKbps
        propagateDatagram(datagram, uploads, linkFreeNs + extraDelayNs)
    }

    private fun propagateDatagram(datagram: ByteArray, direction: ArrayDeque<Transit>, departureNs: Long) {
        if (random.nextDouble() < lossRatio) return
        direction.add(Transit(datagram, departureNs + roundTripMs * NS_PER_MS / 2))
    }

    private fun deliverArrivals(direction: ArrayDeque<Transit>, deliverDatagram: (ByteArray) -> Unit) {
        while (direction.isNotEmpty() && direction.first().arrivalNs <= nowNs) {
            deliverDatagram(direction.removeAt(0).datagram)
        }
    }

    private companion object {
        const val IP_AND_UDP_HEADER_BYTES = 28
    }
}
