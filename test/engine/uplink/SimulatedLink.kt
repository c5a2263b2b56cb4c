package webcast.engine.uplink

import webcast.engine.NS_PER_MS
import webcast.engine.media.Frame
import kotlin.random.Random

const val CLEAN_LINK_KBPS = 10_000

class Arrival(val frame: Frame, val timeNs: Long)

/** A bottleneck with an unlimited buffer. It confirms delivery as an RTMP server that answers pings does. */
internal class SimulatedLink(var capacityKbps: Int, var roundTripMs: Int = 50, private val jitterMs: Int = 0) {
    private class Confirmation(val totalBytes: Long, val sentNs: Long, val receivedNs: Long)

    val arrivals = ArrayList<Arrival>()

    private val random = Random(1)
    private val roundTrips = RoundTripFilter().apply { addSample(roundTripMs * NS_PER_MS, nowNs = 0) }
    private val confirmations = ArrayDeque<Confirmation>()
    private var confirmed = Confirmation(0, 0, 0)
    private var batchJitterMs = 0
    private var sentBytes = 0L
    private var busyUntilNs = 0L

    fun sendFrames(frames: List<Frame>, nowNs: Long) {
        busyUntilNs = maxOf(busyUntilNs, nowNs)
        batchJitterMs = random.nextInt(jitterMs + 1)
        if (nowNs % (1000 * NS_PER_MS) == 0L) requestConfirmation(nowNs)
        for (frame in frames) {
            for (offset in frame.data.indices step CHUNK_SIZE) {
                val size = minOf(CHUNK_SIZE, frame.data.size - offset)
                sentBytes += size
                busyUntilNs += (size + CHUNK_HEADER_SIZE) * 8 * NS_PER_MS / capacityKbps
                if (size == CHUNK_SIZE) requestConfirmation(nowNs)
            }
            arrivals += Arrival(frame, busyUntilNs + roundTripMs * NS_PER_MS / 2)
        }
        requestConfirmation(nowNs)
    }

    fun getProgress(nowNs: Long): PublishProgress {
        while (confirmations.isNotEmpty() && confirmations.first().receivedNs <= nowNs) {
            confirmed = confirmations.removeFirst()
            roundTrips.addSample(confirmed.receivedNs - confirmed.sentNs, nowNs)
        }
        return PublishProgress(
            isAccepted = true,
            deliveredBytes = confirmed.totalBytes,
            inFlightBytes = sentBytes - confirmed.totalBytes,
            lastDeliveryNs = confirmed.receivedNs,
            lastProgressNs = confirmed.receivedNs,
            minRoundTripNs = roundTrips.minRoundTripNs,
        )
    }

    private fun requestConfirmation(nowNs: Long) {
        val receivedNs = busyUntilNs + (roundTripMs + batchJitterMs) * NS_PER_MS
        confirmations += Confirmation(sentBytes, nowNs, maxOf(receivedNs, confirmations.lastOrNull()?.receivedNs ?: 0))
    }

    private companion object {
        const val CHUNK_SIZE = 4096
        const val CHUNK_HEADER_SIZE = 10
    }
}
