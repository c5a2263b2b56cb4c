package webcast.engine.srt

import kotlin.test.Test
import kotlin.test.assertEquals

class RetransmissionTest {
    private val connection = ConnectionFixture().apply { sendPackets(packetCount = 5) }

    @Test
    fun `a NAK causes a retransmission of the packets that it lists`() {
        connection.receivePacket(createNak(1 to 2))

        assertEquals(listOf(0, 1, 2, 3, 4, 1, 2), connection.sentSequenceNumbers)
    }

    @Test
    fun `a NAK repeated within the round trip causes no second copy`() {
        connection.advanceTime(durationMs = 100)
        connection.receivePacket(createNak(1 to 1))
        connection.advanceTime(durationMs = 20)

        connection.receivePacket(createNak(1 to 1))

        assertEquals(listOf(0, 1, 2, 3, 4, 1), connection.sentSequenceNumbers)
    }

    @Test
    fun `a lost retransmission is repeated without a second NAK`() {
        connection.receivePacket(createNak(0 to 0))

        connection.advanceTime(durationMs = 300)

        assertEquals(3, connection.sentSequenceNumbers.count { it == 0 })
    }

    @Test
    fun `the newest packet is repeated when feedback is overdue`() {
        connection.advanceTime(durationMs = 300)

        assertEquals(listOf(0, 1, 2, 3, 4, 4), connection.sentSequenceNumbers)
    }

    @Test
    fun `a NAK for packets older than the latency gets a drop request`() {
        connection.advanceTime(durationMs = 1600)

        connection.receivePacket(createNak(0 to 2))

        val dropRequest = connection.getSentPackets(ControlType.DROP_REQUEST).single()
        assertEquals(encodeWords(listOf(0, 2)), dropRequest.body)
    }

    @Test
    fun `old packets are still resent to a receiver without too-late drop`() {
        val connection = ConnectionFixture(createParameters(dropsLatePackets = false))
        connection.sendPackets(packetCount = 5)
        connection.advanceTime(durationMs = 1600)

        connection.receivePacket(createNak(0 to 2))

        assertEquals(listOf(0, 1, 2), connection.sentSequenceNumbers.takeLast(3))
    }

    @Test
    fun `no more packets are outstanding than the receiver has room for`() {
        connection.receivePacket(createAck(nextSequenceNumber = 5, flowWindow = 2))

        connection.sendPackets(packetCount = 5)

        assertEquals(6, connection.sentSequenceNumbers.last())
    }
}
