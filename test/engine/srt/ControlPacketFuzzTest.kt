package webcast.engine.srt

import net.jqwik.api.Example
import net.jqwik.api.ForAll
import net.jqwik.api.Property
import webcast.engine.uplink.FailureCause
import webcast.engine.uplink.PublishException
import java.io.EOFException
import java.util.concurrent.atomic.AtomicBoolean
import kotlin.random.Random
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertTrue

class ControlPacketFuzzTest {
    @Property(tries = 2000, seed = "1")
    fun `mutated feedback is either a protocol error or leaves the byte counts valid`(@ForAll seed: Long) {
        val random = Random(seed)
        val connection = ConnectionFixture().apply { sendPackets(PACKET_COUNT) }

        val error = runCatching {
            repeat(10) {
                connection.receiveDatagram(mutateDatagram(createFeedback(random).toDatagram(), random))
                connection.advanceTime(random.nextInt(400))
            }
        }.exceptionOrNull()

        assertTrue(error == null || error is PublishException || error is EOFException, "Unexpected $error")
        val progress = connection.progress
        assertTrue(progress.inFlightBytes in 0..PACKET_COUNT * MEDIA_BYTES_PER_PACKET - progress.deliveredBytes)
    }

    @Property(tries = 100, seed = "2")
    fun `a mutated conclusion response causes no runtime exception`(@ForAll seed: Long) {
        val isFirstResponse = AtomicBoolean(true)
        val listener = ScriptedListener { response ->
            val datagram = encodeHandshake(response)
            if (isFirstResponse.getAndSet(false)) mutateDatagram(datagram, Random(seed)) else datagram
        }

        val error = listener.use { runCatching { openPublisher(it.options).abandonConnection() }.exceptionOrNull() }

        assertTrue(error == null || (error is PublishException && error.cause !is RuntimeException), "$error")
    }

    @Example
    fun `a NAK for a billion old packets resends only those that are outstanding`() {
        val connection = ConnectionFixture().apply { sendPackets(packetCount = 3) }

        connection.receivePacket(createNak(SEQUENCE_NUMBER_MASK - 1_000_000_000 to 1))

        assertEquals(listOf(0, 1, 2, 0, 1), connection.sentSequenceNumbers)
    }

    @Example
    fun `an ACK for a packet that was never sent is a protocol error`() {
        val connection = ConnectionFixture().apply { sendPackets(packetCount = 3) }

        val failure = assertFailsWith<PublishException> { connection.receivePacket(createAck(nextSequenceNumber = 4)) }

        assertEquals(FailureCause.PROTOCOL, failure.failureCause)
    }

    private fun createFeedback(random: Random) = when (random.nextInt(5)) {
        0, 1 -> createAck(random.nextInt(PACKET_COUNT + 1), random.nextInt(), random.nextInt())
        2, 3 -> createNak(*Array(random.nextInt(4)) { random.nextInt(PACKET_COUNT) to random.nextInt(PACKET_COUNT) })
        else -> ControlPacket(ControlType.entries.random(random), encodeWords(List(20) { random.nextInt() }))
    }

    private fun mutateDatagram(datagram: ByteArray, random: Random) = when (random.nextInt(6)) {
        0 -> datagram.copyOf(random.nextInt(datagram.size))
        1 -> datagram + random.nextBytes(random.nextInt(MTU_BYTES))
        else -> datagram.copyOf().also { it[random.nextInt(it.size)] = random.nextInt().toByte() }
    }

    private companion object {
        const val PACKET_COUNT = 10
    }
}
