package webcast.engine.srt

import java.net.DatagramPacket
import java.net.DatagramSocket
import java.net.InetAddress
import java.util.concurrent.Executors
import java.util.concurrent.TimeUnit
import kotlin.concurrent.thread
import kotlin.random.Random

internal val LOOPBACK_ADDRESS: InetAddress = InetAddress.getByName("127.0.0.1")

/** Calls [handleDatagram] with each datagram and its source port, on a new thread, until the socket is closed. */
internal fun DatagramSocket.receiveInBackground(handleDatagram: (ByteArray, Int) -> Unit) = thread(isDaemon = true) {
    while (!isClosed) {
        val packet = DatagramPacket(ByteArray(MTU_BYTES), MTU_BYTES)
        runCatching { receive(packet) }.onSuccess { handleDatagram(packet.data.copyOf(packet.length), packet.port) }
    }
}

/** Ignores the error of a closed socket. */
internal fun DatagramSocket.sendDatagram(datagram: ByteArray, port: Int) {
    runCatching { send(DatagramPacket(datagram, datagram.size, LOOPBACK_ADDRESS, port)) }
}

/** Relays one caller's datagrams with delay and seeded loss in both directions. */
internal class UdpRelay(
    serverPort: Int,
    roundTripMs: Long = 0,
    lossRatio: Double = 0.0,
    shouldDrop: (ByteArray) -> Boolean = { false },
) : AutoCloseable {
    private val socket = DatagramSocket(0, LOOPBACK_ADDRESS).apply { receiveBufferSize = 4 shl 20 }
    private val scheduler = Executors.newSingleThreadScheduledExecutor()
    private val random = Random(1)
    private var callerPort = 0
    private val receiver = socket.receiveInBackground { datagram, sourcePort ->
        if (sourcePort != serverPort) callerPort = sourcePort
        val destinationPort = if (sourcePort == serverPort) callerPort else serverPort
        if (!shouldDrop(datagram) && random.nextDouble() >= lossRatio) {
            scheduler.schedule({
                socket.sendDatagram(datagram, destinationPort)
            }, roundTripMs / 2, TimeUnit.MILLISECONDS)
        }
    }

    val port = socket.localPort

    override fun close() {
        socket.close()
        receiver.join()
        scheduler.shutdownNow()
    }
}
