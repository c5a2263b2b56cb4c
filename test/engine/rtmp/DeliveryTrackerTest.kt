package webcast.engine.rtmp

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.ValueSource
import webcast.engine.NS_PER_MS
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

private const val BATCH_SIZE = 50_000L

class DeliveryTrackerTest {
    private val tracker = DeliveryTracker()
    private var position = 0L
    private var nowNs = 0L

    private val progress get() = tracker.getProgress(nowNs)

    @Test
    fun `a ping response confirms the data before its ping and no more`() {
        tracker.recordPingResponse(tracker.recordPing(position, nowNs), nowNs)
        writeBatch()
        val pingId = tracker.recordPing(position, nowNs)
        repeat(2) { writeBatch() }

        tracker.recordPingResponse(pingId, nowNs)

        assertEquals(BATCH_SIZE, progress.deliveredBytes)
        assertEquals(2 * BATCH_SIZE, progress.inFlightBytes)
    }

    @Test
    fun `one short step among rare acknowledgements does not make them a measure`() {
        repeat(5) { writeBatch() }
        tracker.recordAcknowledgement(position, nowNs)
        writeBatch()
        tracker.recordAcknowledgement(2L * 128 * 1024, nowNs)

        repeat(2) { writeBatch() }

        assertEquals(0, progress.inFlightBytes)
    }

    @Test
    fun `a repeated acknowledgement is not progress`() {
        writeBatch()
        for (sequenceNumber in listOf(4096L, 8192L)) tracker.recordAcknowledgement(sequenceNumber, nowNs)
        repeat(10) { writeBatch() }
        val lastProgressNs = progress.lastProgressNs

        tracker.recordAcknowledgement(8192, nowNs)

        assertEquals(lastProgressNs, progress.lastProgressNs)
    }

    @Test
    fun `a response that matches no pending ping is ignored`() {
        tracker.recordPingResponse(tracker.recordPing(position, nowNs) + 1000, nowNs)

        assertFalse(tracker.answersPings)
    }

    @Test
    fun `frequent acknowledgements measure delivery`() {
        writeBatch()
        tracker.recordAcknowledgement(position - 4096, nowNs)
        tracker.recordAcknowledgement(position, nowNs)

        repeat(3) { writeBatch() }

        assertEquals(3 * BATCH_SIZE, progress.inFlightBytes)
    }

    @Test
    fun `rare acknowledgements leave the measurement to the socket`() {
        repeat(2) {
            repeat(20) { writeBatch() }
            tracker.recordAcknowledgement(position, nowNs)
        }

        repeat(50) { writeBatch() }

        assertEquals(0, progress.inFlightBytes)
    }

    @ParameterizedTest
    @ValueSource(longs = [0x80000000, 0xF0000000, 0x100000000])
    fun `21 hours of a counter that restarts leave no data in flight`(counterLimit: Long) {
        var counter = 0L

        repeat(21 * 36_000) {
            writeBatch()
            counter = if (counter + BATCH_SIZE >= counterLimit) 0 else counter + BATCH_SIZE
            tracker.recordAcknowledgement(counter, nowNs)
            assertEquals(0, progress.inFlightBytes)
        }
    }

    @Test
    fun `an idle connection is not stalled while no reply is outstanding`() {
        writeBatch()

        nowNs += 60_000 * NS_PER_MS

        assertEquals(nowNs, progress.lastProgressNs)
    }

    @Test
    fun `a server whose acknowledgements stop within 3 s has not accepted the stream`() {
        repeat(20) {
            writeBatch()
            tracker.recordAcknowledgement(position, nowNs)
        }

        repeat(20) { writeBatch() }

        assertFalse(progress.isAccepted)
    }

    private fun writeBatch() {
        nowNs += 100 * NS_PER_MS
        position += BATCH_SIZE
        tracker.recordCheckpoint(DeliveryTracker.Checkpoint(position, mediaBytes = position, nowNs / NS_PER_MS, nowNs))
        tracker.recordFlush(position, nowNs)
    }
}
