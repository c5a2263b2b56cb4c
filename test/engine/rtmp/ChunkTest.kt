package webcast.engine.rtmp

import net.jqwik.api.ForAll
import net.jqwik.api.Property
import okio.Buffer
import okio.ByteString.Companion.decodeHex
import okio.ByteString.Companion.toByteString
import java.io.IOException
import java.net.ProtocolException
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFailsWith

class ChunkTest {
    @Test
    fun `a long message is split as in the specification's example`() {
        val message = RtmpMessage(MessageType.VIDEO, "ab".repeat(307).decodeHex(), streamId = 12346, timestampMs = 1000)

        val expected = "060003e8000133093a300000" + "ab".repeat(128) + "c6" + "ab".repeat(128) + "c6" + "ab".repeat(51)
        assertEquals(expected, writeChunks(listOf(message)).readByteString().hex())
    }

    @Test
    fun `compressed headers are read as in the specification's example`() {
        val reader = createReader("030003e80000010839300000aa" + "83000014bb" + "c3cc" + "c3dd")

        assertEquals(listOf(1000L, 1020L, 1040L, 1060L), List(4) { reader.readMessage().timestampMs })
    }

    @Test
    fun `a timestamp past 24 bits is sent as a short delta`() {
        val messages = listOf(0xFFFFF0L, 0x1000011L).map { RtmpMessage(MessageType.VIDEO, "ab".decodeHex(), 1, it) }

        assertEquals("06fffff00000010901000000ab" + "4600002100000109ab", writeChunks(messages).readByteString().hex())
    }

    @Test
    fun `an extended timestamp is repeated on each chunk`() {
        val message = RtmpMessage(MessageType.VIDEO, "ab".repeat(129).decodeHex(), 1, timestampMs = 0x1000000)

        val expected = "06ffffff000081090100000001000000" + "ab".repeat(128) + "c601000000ab"
        assertEquals(expected, writeChunks(listOf(message)).readByteString().hex())
    }

    @Test
    fun `the two long forms of a chunk stream id name the same stream`() {
        val reader = createReader("0005" + "0000000000811400000000" + "ab".repeat(128) + "c10500" + "ab")

        assertEquals(129, reader.readMessage().payload.size)
    }

    @Property(seed = "1", tries = 300)
    fun `any sequence of messages survives writing and reading`(@ForAll seed: Long) {
        val messages = createMessages(Random(seed))
        val reader = ChunkReader(writeChunks(messages))

        assertEquals(messages, messages.map { reader.readMessage() })
    }

    @Test
    fun `an oversized message is refused at its header`() {
        assertFailsWith<ProtocolException> { createReader("030000000100011400000000").readMessage() }
    }

    @Test
    fun `too many chunk streams are refused`() {
        val partialMessages = (3..35).joinToString("") {
            "%02x".format(it) + "00000000ffff1400000000" + "ab".repeat(128)
        }

        assertFailsWith<ProtocolException> { createReader(partialMessages).readMessage() }
    }

    @Test
    fun `a chunk size of zero is refused`() {
        assertFailsWith<ProtocolException> { createReader("02000000000004010000000000000000").readMessage() }
    }

    @Property(seed = "2", tries = 3000)
    fun `corrupted chunks end in an input error`(@ForAll seed: Long) {
        val random = Random(seed)
        val bytes = writeChunks(createMessages(random, maxPayloadSize = 20)).readByteArray()
        val reader = ChunkReader(Buffer().write(corruptBytes(bytes, random)))

        assertFailsWith<IOException> { repeat(bytes.size + 1) { reader.readMessage() } }
    }

    private fun createReader(hex: String) = ChunkReader(Buffer().write(hex.decodeHex()))

    private fun createMessages(random: Random, maxPayloadSize: Int = 2000) = List(12) {
        when (
            val type = listOf(
                MessageType.SET_CHUNK_SIZE,
                MessageType.AUDIO,
                MessageType.VIDEO,
                MessageType.COMMAND,
            ).random(random)
        ) {
            MessageType.SET_CHUNK_SIZE -> createControlMessage(type, random.nextInt(1, 1000))
            else -> {
                val payload = random.nextBytes(random.nextInt(maxPayloadSize)).toByteString()
                RtmpMessage(type, payload, streamId = random.nextInt(2), timestampMs = random.nextLong(0x3000000))
            }
        }
    }
}

internal fun writeChunks(messages: List<RtmpMessage>) = Buffer().also {
    val writer = ChunkWriter(it.outputStream())
    for (message in messages) writer.writeMessage(message)
}
