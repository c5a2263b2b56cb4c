package webcast.engine.srt

import java.net.DatagramSocket
import java.util.concurrent.ConcurrentLinkedQueue

/** Completes an unencrypted handshake on loopback. [encodeConclusion] may change the conclusion response. */
internal class ScriptedListener(encodeConclusion: (Handshake) -> ByteArray = ::encodeHandshake) : AutoCloseable {
    private val socket = DatagramSocket(0, LOOPBACK_ADDRESS)

    @Volatile
    private var callerPort = 0

    val options = SrtOptions(socket.localPort, streamId = "key", passphrase = null, latencyMs = 1500)
    val receivedTypes = ConcurrentLinkedQueue<ControlType>()

    init {
        socket.receiveInBackground { datagram, sourcePort ->
            callerPort = sourcePort
            val packet = decodeControlPacket(datagram.toBuffer())?.also { receivedTypes.add(it.type) }
            val request = packet?.takeIf { it.type == ControlType.HANDSHAKE }?.let { decodeHandshake(it.body) }
            if (request?.type == Handshake.INDUCTION) {
                sendDatagram(encodeHandshake(request.copy(version = 5, extensionField = 0x4A17)))
            } else if (request?.type == Handshake.CONCLUSION) {
                val settings = request.extensions.getValue(ExtensionType.HSREQ)
                sendDatagram(encodeConclusion(request.copy(extensions = mapOf(ExtensionType.HSRSP to settings))))
            }
        }
    }

    fun sendDatagram(datagram: ByteArray) = socket.sendDatagram(datagram, callerPort)

    override fun close() = socket.close()
}

internal fun encodeHandshake(handshake: Handshake) =
    ControlPacket(ControlType.HANDSHAKE, handshake.encode(LOOPBACK_ADDRESS)).toDatagram()
