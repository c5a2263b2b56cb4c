package webcast.engine.rtmp

import okio.Buffer
import okio.ForwardingSource
import okio.buffer
import okio.source
import webcast.engine.readUnsignedInt
import webcast.engine.readUnsignedShort
import java.io.IOException
import java.net.Socket
import java.util.concurrent.ConcurrentLinkedQueue
import java.util.concurrent.CountDownLatch

/** How a server shows that it has read our data. */
enum class Feedback { PINGS, ACKNOWLEDGEMENTS, NONE }

/** The server's side of one connection, as steps for a script. */
internal class MockConnection(val socket: Socket, val index: Int) : AutoCloseable {
    var feedback = Feedback.PINGS
    var readRateKbps: Int? = null

    /** Maps the count of received bytes to an acknowledgement's sequence number. */
    var getSequenceNumber: (Long) -> Long = { it }

    val messages = ConcurrentLinkedQueue<RtmpMessage>()
    val commands get() = messages.filter { it.type == MessageType.COMMAND }.map(::parseCommand)

    @Volatile
    var receivedBytes = 0L

    @Volatile
    var readError: IOException? = null

    private val closed = CountDownLatch(1)
    private val output = socket.getOutputStream().buffered()
    private val input = object : ForwardingSource(socket.getInputStream().source()) {
        override fun read(sink: Buffer, byteCount: Long) = super.read(sink, byteCount).also {
            if (it > 0) recordRead(it)
        }
    }.buffer()
    private val reader = ChunkReader(input, maxMessageSize = Int.MAX_VALUE)
    private val writer = ChunkWriter(output)
    private var acknowledgementWindow = Long.MAX_VALUE
    private var acknowledgedBytes = 0L

    val isClosed get() = closed.count == 0L

    fun acceptHandshake() {
        val c0AndC1 = input.readByteArray(1537)
        sendBytes(c0AndC1 + c0AndC1.drop(1))
        input.skip(1536)
    }

    fun readConnect(): Map<*, *> {
        acceptHandshake()
        return readCommand("connect").arguments.first() as Map<*, *>
    }

    fun readPublish() {
        if (commands.isEmpty()) readConnect()
        sendStatus("_result", transactionId = 1, "status", "NetConnection.Connect.Success")
        sendMessage(Command("_result", readCommand("createStream").transactionId, listOf(null, STREAM_ID)).toMessage())
        readCommand("publish")
    }

    fun acceptPublish() {
        readPublish()
        sendStatus("onStatus", transactionId = 0, "status", "NetStream.Publish.Start")
    }

    /** Accepts the stream and reads it until [durationMs] of media has arrived. */
    fun receiveStream(feedback: Feedback = Feedback.PINGS, durationMs: Long = Long.MAX_VALUE) {
        this.feedback = feedback
        acceptPublish()
        readUntil { it.timestampMs >= durationMs }
    }

    fun readCommand(name: String) = parseCommand(
        readUntil {
            it.type == MessageType.COMMAND &&
                parseCommand(it).name == name
        },
    )

    fun readUntil(isLast: (RtmpMessage) -> Boolean) = generateSequence(::readMessage).first(isLast)

    fun readUntilClosed() = readUntil { false }

    /** Neither reads nor writes until the test ends. */
    fun stallConnection() = closed.await()

    fun sendStatus(name: String, transactionId: Int, level: String, code: String, description: String = "") {
        val status = mapOf("level" to level, "code" to code, "description" to description)
        sendMessage(Command(name, transactionId, listOf(null, status)).toMessage())
    }

    fun rejectConnect(description: String, code: String = "NetConnection.Connect.Rejected") {
        sendStatus("_error", transactionId = 1, "error", code, description)
        readUntilClosed()
    }

    fun sendMessage(message: RtmpMessage) {
        writer.writeMessage(message)
        output.flush()
    }

    fun sendBytes(bytes: ByteArray) {
        output.write(bytes)
        output.flush()
    }

    override fun close() {
        closed.countDown()
        socket.close()
    }

    private fun readMessage(): RtmpMessage {
        val message = try {
            reader.readMessage()
        } catch (error: IOException) {
            readError = error
            throw error
        }
        messages += message
        val payload = Buffer().write(message.payload)
        if (message.type == MessageType.WINDOW_ACKNOWLEDGEMENT_SIZE) acknowledgementWindow = payload.readUnsignedInt()
        val isPing =
            message.type == MessageType.USER_CONTROL && payload.readUnsignedShort() == UserControlEvent.PING_REQUEST
        if (isPing && feedback == Feedback.PINGS) {
            sendMessage(createUserControlMessage(UserControlEvent.PING_RESPONSE, payload.readInt()))
        }
        return message
    }

    private fun recordRead(byteCount: Long) {
        readRateKbps?.let { Thread.sleep(byteCount * 8 / it) }
        receivedBytes += byteCount
        if (feedback == Feedback.NONE || receivedBytes - acknowledgedBytes < acknowledgementWindow) return
        acknowledgedBytes = receivedBytes
        sendMessage(createControlMessage(MessageType.ACKNOWLEDGEMENT, getSequenceNumber(receivedBytes).toInt()))
    }

    companion object {
        /** Not 1, which a client might assume. */
        const val STREAM_ID = 7
    }
}
