package webcast.engine.srt

import org.junit.jupiter.api.Timeout
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import webcast.engine.uplink.FailureCause
import webcast.engine.uplink.PublishException
import webcast.support.TestClip
import webcast.support.waitUntil
import java.net.DatagramSocket
import java.net.InetAddress
import kotlin.concurrent.thread
import kotlin.test.Test
import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertTrue

@Timeout(30)
class SrtPublisherTest {
    @ParameterizedTest
    @CsvSource(
        "1401, CREDENTIALS_REJECTED",
        "1403, CREDENTIALS_REJECTED",
        "1409, ALREADY_PUBLISHING",
        "1402, SERVER_UNAVAILABLE",
        "1503, SERVER_UNAVAILABLE",
        "2, REFUSED",
        "1404, REFUSED",
        "2001, REFUSED",
    )
    fun `a reject reason determines the failure cause`(reason: Int, expectedCause: FailureCause) {
        ScriptedListener { encodeHandshake(it.copy(type = Handshake.REJECTION_BASE + reason)) }.use { listener ->
            assertEquals(expectedCause, getOpenFailure(listener.options).failureCause)
        }
    }

    @Test
    fun `a closed port is unreachable`() {
        val closedPort = DatagramSocket(0, LOOPBACK_ADDRESS).use { it.localPort }

        assertEquals(FailureCause.UNREACHABLE, getOpenFailure(SrtOptions(closedPort, "", null, 120)).failureCause)
    }

    @Test
    fun `a stream ID over 512 bytes fails with its size`() = ScriptedListener().use { listener ->
        val failure = getOpenFailure(SrtOptions(listener.options.port, "k".repeat(513), null, 120))

        assertContains(failure.message, "513 bytes")
    }

    @Test
    fun `the next address is tried when the first is unreachable`() = ScriptedListener().use { listener ->
        val publisher = SrtPublisher(listener.options)
        var isConnected = false

        publisher.open(listOf(InetAddress.getByName("::1"), LOOPBACK_ADDRESS)) { isConnected = true }
        publisher.abandonConnection()

        assertTrue(isConnected)
    }

    @Test
    fun `close ends a handshake that gets no response`() {
        ScriptedListener { ControlPacket(ControlType.KEEPALIVE).toDatagram() }.use { listener ->
            val publisher = SrtPublisher(listener.options)
            thread {
                waitUntil("the conclusion request is repeated") { listener.receivedTypes.size >= 3 }
                publisher.close()
            }

            assertFailsWith<PublishException> { publisher.open(listOf(LOOPBACK_ADDRESS)) {} }
        }
    }

    @Test
    fun `a closed publisher does not open`() {
        ScriptedListener().use { listener ->
            val publisher = SrtPublisher(listener.options).apply { close() }

            assertFailsWith<PublishException> { publisher.open(listOf(LOOPBACK_ADDRESS)) {} }
        }
    }

    @Test
    fun `abandoning sends a shutdown without waiting for the latency`() = ScriptedListener().use { listener ->
        val clip = TestClip()
        val publisher = openPublisher(SrtOptions(listener.options.port, "", null, latencyMs = 60_000))
        publisher.startStream(clip.videoFormat, clip.audioFormat)
        publisher.sendFrames(clip.createFrames(durationMs = 100))

        publisher.abandonConnection()

        waitUntil("the listener gets a shutdown") { ControlType.SHUTDOWN in listener.receivedTypes }
    }

    @Test
    fun `a truncated ACK ends the connection with a protocol error`() = ScriptedListener().use { listener ->
        val publisher = openPublisher(listener.options)

        listener.sendDatagram(createAck(nextSequenceNumber = 0).toDatagram().copyOf(HEADER_BYTES + 2))

        waitUntil("the publisher fails") { runCatching(publisher::getProgress).isFailure }
        assertEquals(FailureCause.PROTOCOL, assertFailsWith<PublishException> { publisher.getProgress() }.failureCause)
    }
}
