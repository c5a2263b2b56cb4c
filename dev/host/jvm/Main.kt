package webcast.host

import webcast.engine.Engine
import java.io.File
import java.io.FileDescriptor
import java.io.FileInputStream
import javax.net.ssl.SSLContext

/**
 * Runs the engine on a desktop, driven over standard input and output. The optional argument is a PEM file of extra
 * trusted certificates.
 */
fun main(arguments: Array<String>) {
    // Ctrl-C reaches the whole process group. This hook keeps the engine running while the parent stops the session.
    val mainThread = Thread.currentThread()
    Runtime.getRuntime().addShutdownHook(Thread { mainThread.join() })

    val clock = ManualClock()
    val disk = FaultyDisk()
    val output = MessageWriter(System.out)
    val tlsContext = lazy { arguments.firstOrNull()?.let { createTlsContext(File(it)) } ?: SSLContext.getDefault() }
    val engine = Engine(clock, encoderControl = output, eventSink = output, disk, tlsContext::value)
    MessageReader(FileInputStream(FileDescriptor.`in`), engine, clock, disk, output).readMessages()

    // On a phone the app and the engine die together, so the end of input gets no orderly shutdown.
    Runtime.getRuntime().halt(0)
}
