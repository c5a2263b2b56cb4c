package webcast.engine.mpegts

import net.jqwik.api.Example
import net.jqwik.api.ForAll
import net.jqwik.api.Property
import net.jqwik.api.constraints.IntRange
import okio.Buffer
import kotlin.random.Random
import kotlin.test.assertEquals

class TransportPacketWriterTest {
    @Property(tries = 1600, seed = "1")
    fun `a payload of any size is carried in whole packets`(
        @ForAll @IntRange(min = 1, max = 400) payloadSize: Int,
        @ForAll hasPcr: Boolean,
        @ForAll isRandomAccess: Boolean,
    ) {
        val payload = Random(payloadSize).nextBytes(payloadSize)

        val packets = writePackets { writePayload(Buffer().write(payload), 0L.takeIf { hasPcr }, isRandomAccess) }

        assertEquals(TRANSPORT_PACKET_BYTES, packets.last().size)
        assertEquals(payload.toList(), packets.flatMap(::getPayload))
    }

    @Example
    fun `a packet without payload does not advance the continuity counter`() {
        val packets = writePackets {
            writePayload(Buffer().writeByte(1))
            writePcr(pcrUs = 0)
            writePayload(Buffer().writeByte(1))
        }

        assertEquals(listOf(0, 0, 1), packets.map { it[3].toInt() and 0xF })
    }

    private fun writePackets(action: TransportPacketWriter.() -> Unit): List<List<Byte>> {
        val output = Buffer()
        TransportPacketWriter(pid = 0x100, output).action()
        return output.readByteArray().toList().chunked(TRANSPORT_PACKET_BYTES)
    }

    private fun getPayload(packet: List<Byte>): List<Byte> {
        val hasAdaptationField = packet[3].toInt() and 0x20 != 0
        return packet.drop(if (hasAdaptationField) 5 + packet[4].toUByte().toInt() else 4)
    }
}
