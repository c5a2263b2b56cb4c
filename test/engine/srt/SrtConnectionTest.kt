package webcast.engine.srt

import webcast.engine.uplink.FailureCause
import webcast.engine.uplink.PublishException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertFalse
import kotlin.test.assertTrue

class SrtConnectionTest {
    private val connection = ConnectionFixture().apply { sendPackets(packetCount = 5) }

    @Test
    fun `a full ACK gets an ACKACK with its number`() {
        connection.receivePacket(createAck(nextSequenceNumber = 2, ackNumber = 7))

        assertEquals(7, connection.getSentPackets(ControlType.ACKACK).single().typeSpecificInformation)
    }

    @Test
    fun `a light ACK confirms delivery`() {
        connection.receivePacket(ControlPacket(ControlType.ACK, encodeWords(listOf(2))))

        assertEquals(2 * MEDIA_BYTES_PER_PACKET, connection.progress.deliveredBytes)
    }

    @Test
    fun `the packets around a reported gap are no longer in flight`() {
        connection.receivePacket(createNak(3 to 3))

        assertEquals(MEDIA_BYTES_PER_PACKET, connection.progress.inFlightBytes)
    }

    @Test
    fun `an idle connection sends a keep-alive every second`() {
        connection.receivePacket(createAck(nextSequenceNumber = 5))

        connection.advanceTime(durationMs = 3000)

        assertEquals(3, connection.getSentPackets(ControlType.KEEPALIVE).size)
    }

    @Test
    fun `a keep-alive is progress when no data is outstanding`() {
        connection.receivePacket(createAck(nextSequenceNumber = 5))
        connection.advanceTime(durationMs = 1000)

        connection.receivePacket(ControlPacket(ControlType.KEEPALIVE))

        assertEquals(connection.nowNs, connection.progress.lastProgressNs)
    }

    @Test
    fun `a keep-alive is not progress while data is unacknowledged`() {
        connection.receivePacket(ControlPacket(ControlType.KEEPALIVE))

        assertEquals(0, connection.progress.lastProgressNs)
    }

    @Test
    fun `an ACK after 3 s of sending accepts the stream`() {
        connection.acknowledgeAfter(delayMs = 3000)

        assertTrue(connection.progress.isAccepted)
    }

    @Test
    fun `an earlier ACK followed by silence does not accept the stream`() {
        connection.acknowledgeAfter(delayMs = 2900)

        connection.advanceTime(durationMs = 2000)

        assertFalse(connection.progress.isAccepted)
    }

    @Test
    fun `the stream is not accepted before a long latency has let the server see it`() {
        val connection = ConnectionFixture(createParameters(latencyMs = 4000))
        connection.sendPackets(packetCount = 5)

        connection.acknowledgeAfter(delayMs = 4000)

        assertFalse(connection.progress.isAccepted)
    }

    @Test
    fun `a shutdown before acceptance is a refusal`() {
        assertEquals(FailureCause.REFUSED, receiveShutdown().failureCause)
    }

    @Test
    fun `a shutdown after acceptance is a lost connection`() {
        connection.acknowledgeAfter(delayMs = 3000)

        assertEquals(FailureCause.CONNECTION_LOST, receiveShutdown().failureCause)
    }

    private fun ConnectionFixture.acknowledgeAfter(delayMs: Int) {
        advanceTime(delayMs)
        receivePacket(createAck(nextSequenceNumber = 5))
    }

    private fun receiveShutdown() =
        assertFailsWith<PublishException> { connection.receivePacket(ControlPacket(ControlType.SHUTDOWN)) }
}
