package webcast.engine.rtmp

import okio.ByteString.Companion.toByteString
import webcast.engine.uplink.UplinkFixture
import webcast.support.waitUntil
import java.io.EOFException
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertIs

internal class PublishCommandsTest : UplinkFixture() {
    @Test
    fun `the application, address and key reach the server byte for byte`() {
        val names = mapOf(
            "app" to "live/a b?x=1&y=%2F#z",
            "tcUrl" to "rtmp://h/é?x=#",
            "streamName" to "कुंजी/1?p=a+b&q#r",
        )
        val server = startServer { readPublish() }

        connect(server.endpoint + names)
        waitForError()

        val commands = server.connections.single().commands
        val properties = commands.first().arguments[0] as Map<*, *>
        assertEquals(
            names.values.toList(),
            listOf(properties["app"], properties["tcUrl"], commands.last().arguments[1]),
        )
    }

    @Test
    fun `a pipelined endpoint sends createStream before the reply to connect`() {
        assertEquals(
            listOf("connect", "releaseStream", "FCPublish", "createStream"),
            listUnansweredCommands(isPipelined = true),
        )
    }

    @Test
    fun `any other endpoint waits for the reply to connect`() {
        assertEquals(listOf("connect"), listUnansweredCommands(isPipelined = false))
    }

    @Test
    fun `the server's ping is answered with its value`() {
        val connection = publishTo { sendMessage(createUserControlMessage(UserControlEvent.PING_REQUEST, 1234)) }

        val expected = createUserControlMessage(UserControlEvent.PING_RESPONSE, 1234)
        waitUntil("the response arrives") { expected in connection.messages }
    }

    @Test
    fun `the server's data is acknowledged at its window`() {
        val connection = publishTo {
            sendMessage(createControlMessage(MessageType.WINDOW_ACKNOWLEDGEMENT_SIZE, 10_000))
            sendMessage(RtmpMessage(MessageType.DATA, ByteArray(10_000).toByteString()))
        }

        waitUntil("an acknowledgement arrives") { connection.messages.any { it.type == MessageType.ACKNOWLEDGEMENT } }
    }

    @Test
    fun `disconnecting unpublishes the stream and closes without a reset`() {
        val connection = publishTo { }
        waitUntilLive()

        uplink.disconnect()

        waitUntil("the connection closes") { connection.isClosed }
        assertEquals(listOf("FCUnpublish", "deleteStream"), connection.commands.takeLast(2).map { it.name })
        assertIs<EOFException>(connection.readError)
    }

    private fun publishTo(afterStart: MockConnection.() -> Unit): MockConnection {
        val server = startServer {
            acceptPublish()
            afterStart()
            readUntilClosed()
        }
        startFeed()
        connect(server.endpoint)
        return server.waitForConnection()
    }

    private fun listUnansweredCommands(isPipelined: Boolean): List<String> {
        val server = startServer {
            readConnect()
            socket.soTimeout = 200
            readUntilClosed()
        }
        connect(server.endpoint + ("pipelined" to isPipelined))
        waitForError()
        return server.connections.single().commands.map { it.name }
    }
}
