package webcast.engine.rtmp

import webcast.engine.uplink.UplinkFixture
import webcast.support.waitUntil
import java.io.IOException
import java.net.InetAddress
import java.net.InetSocketAddress
import java.net.ServerSocket
import java.util.concurrent.CopyOnWriteArrayList
import javax.net.ssl.SSLContext
import kotlin.concurrent.thread

const val STREAM_KEY = "booth-112-key"

/** Runs [script] for each connection on a thread of its own, and closes the connection when the script returns. */
internal class MockRtmpServer(private val tlsContext: SSLContext?, private val script: MockConnection.() -> Unit) :
    AutoCloseable {
    private val listener = (tlsContext?.serverSocketFactory?.createServerSocket() ?: ServerSocket()).apply {
        // A small buffer makes the client's writes block soon after a script stops reading.
        receiveBufferSize = 32 * 1024
        bind(InetSocketAddress(InetAddress.getLoopbackAddress(), 0))
    }

    val port = listener.localPort
    val connections = CopyOnWriteArrayList<MockConnection>()

    val endpoint = mapOf(
        "protocol" to if (tlsContext == null) "rtmp" else "rtmps",
        "host" to "localhost",
        "port" to port,
        "app" to "live",
        "tcUrl" to "rtmp://localhost:$port/live",
        "streamName" to STREAM_KEY,
        "pipelined" to true,
        "secrets" to listOf(STREAM_KEY),
    )

    init {
        startThread {
            while (true) {
                val connection = MockConnection(listener.accept(), index = connections.size)
                connections += connection
                startThread { connection.use(script) }
            }
        }
    }

    fun waitForConnection(index: Int = 0): MockConnection {
        waitUntil("connection $index arrives") { connections.size > index }
        return connections[index]
    }

    override fun close() {
        listener.close()
        for (connection in connections) connection.close()
    }

    private fun startThread(action: () -> Unit) = thread(isDaemon = true) {
        try {
            action()
        } catch (_: IOException) {
            // The client or the test closed the socket.
        }
    }
}

internal fun UplinkFixture.startServer(
    tlsContext: SSLContext? = null,
    script: MockConnection.() -> Unit = { receiveStream() },
) = closeAfterTest(MockRtmpServer(tlsContext, script))

/** Returns the `error` event of an attempt on a server that runs [script]. */
internal fun UplinkFixture.getErrorFrom(script: MockConnection.() -> Unit): Map<String, Any?> {
    connect(startServer(script = script).endpoint)
    return waitForError()
}
