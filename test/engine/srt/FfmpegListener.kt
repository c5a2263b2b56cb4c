package webcast.engine.srt

import webcast.support.splitArguments
import java.io.File
import java.net.DatagramSocket
import java.util.concurrent.TimeUnit

/** A libsrt listener, run by FFmpeg, that saves the payloads of one connection unchanged. */
internal class FfmpegListener(directory: File, vararg options: String) : AutoCloseable {
    val port = DatagramSocket(0, LOOPBACK_ADDRESS).use { it.localPort }
    private val outputFile = File(directory, "received.ts")
    private val logFile = File(directory, "ffmpeg.log")
    private val process = ProcessBuilder(
        *splitArguments("ffmpeg -nostdin -v verbose -mode listener"),
        *options,
        *splitArguments("-f data -i srt://127.0.0.1:$port -map 0 -c copy -f data"),
        outputFile.path,
    ).redirectError(logFile).start()

    fun readLog() = logFile.readText()

    /** Waits for the end of the connection. */
    fun waitForOutput(): File {
        check(process.waitFor(30, TimeUnit.SECONDS)) { "FFmpeg did not exit: ${readLog()}" }
        return outputFile
    }

    override fun close() {
        process.destroyForcibly().waitFor()
    }
}
