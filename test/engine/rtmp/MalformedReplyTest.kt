package webcast.engine.rtmp

import okio.ByteString.Companion.decodeHex
import webcast.engine.uplink.UplinkFixture
import kotlin.random.Random
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertFalse

internal class MalformedReplyTest : UplinkFixture() {
    @Test
    fun `a web server is a protocol error`() {
        val error = getErrorFrom {
            sendBytes("HTTP/1.1 400 Bad Request\r\n\r\n".toByteArray())
            stallConnection()
        }

        assertEquals("protocol", error["cause"])
    }

    @Test
    fun `a deeply nested reply during the stream is a protocol error`() {
        val error = getErrorFrom {
            acceptPublish()
            sendMessage(RtmpMessage(MessageType.COMMAND, "03000161".repeat(10_000).decodeHex()))
            stallConnection()
        }

        assertEquals("protocol", error["cause"])
    }

    @Test
    fun `a reply that never completes times out`() {
        timeouts["acceptTimeoutMs"] = 300

        val error = getErrorFrom {
            readConnect()
            sendBytes("030000000000ff1400000000".decodeHex().toByteArray())
            stallConnection()
        }

        assertEquals("timeout", error["cause"])
    }

    @Test
    fun `endless irrelevant replies time out`() {
        timeouts["acceptTimeoutMs"] = 300

        val error = getErrorFrom {
            readConnect()
            while (true) sendMessage(createUserControlMessage(UserControlEvent.PING_REQUEST, 1))
        }

        assertEquals("timeout", error["cause"])
    }

    @Test
    fun `corrupted replies end in a classified network error`() {
        val replies = listOf(
            createControlMessage(MessageType.WINDOW_ACKNOWLEDGEMENT_SIZE, 100),
            createControlMessage(MessageType.SET_CHUNK_SIZE, 50),
            Command("_result", TransactionId.CONNECT, listOf(null, mapOf("level" to "status"))).toMessage(),
            Command("_result", TransactionId.CREATE_STREAM, listOf(null, 1)).toMessage(),
            createUserControlMessage(UserControlEvent.PING_RESPONSE, 1),
            Command("onStatus", 0, listOf(null, mapOf("code" to "NetStream.Publish.Start"))).toMessage(),
            createControlMessage(MessageType.ACKNOWLEDGEMENT, 4096),
        )
        val server = startServer {
            readConnect()
            sendBytes(corruptBytes(writeChunks(replies).readByteArray(), Random(index)))
            socket.shutdownOutput()
            socket.getInputStream().readAllBytes()
        }

        repeat(200) {
            connect(server.endpoint)
            val error = waitForError()
            assertEquals("network", error["code"])
            assertFalse("Exception" in error["message"].toString(), error.toString())
        }
    }
}
