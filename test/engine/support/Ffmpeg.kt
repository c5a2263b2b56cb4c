package webcast.support

import com.google.gson.JsonParser
import java.io.File
import java.util.concurrent.CompletableFuture

class ProgramOutput(val stdout: ByteArray, val stderr: String)

class ProbedPacket(val ptsSec: Double, val dtsSec: Double, val isKeyFrame: Boolean, val md5: String)

/** Runs `ffmpeg` or `ffprobe` at log level `error`, and fails on a non-zero exit code. */
fun runFfmpeg(vararg arguments: String, program: String = "ffmpeg"): ProgramOutput {
    val process = ProcessBuilder(program, "-v", "error", *arguments).start()
    process.outputStream.close()
    val stderr = CompletableFuture.supplyAsync({ process.errorReader().readText() }, { Thread(it).start() })
    val output = ProgramOutput(process.inputStream.readBytes(), stderr.get())
    check(process.waitFor() == 0) { "$program exited with code ${process.exitValue()}: ${output.stderr}" }
    return output
}

fun splitArguments(commandLine: String): Array<String> = commandLine.split(" ").toTypedArray()

/** Decodes every frame. Returns what FFmpeg reported, which is empty for a valid file. */
fun getDecodeErrors(file: File): String =
    runFfmpeg("-i", file.path, *splitArguments("-enc_time_base 1/90000 -fps_mode passthrough -f null -")).stderr

/** The MD5 of each decoded picture, in presentation order. */
fun hashPictures(file: File): List<String> =
    runFfmpeg("-i", file.path, *splitArguments("-an -fps_mode passthrough -f framemd5 -"))
        .stdout.decodeToString().lines().filter { it.startsWith("0,") }.map { it.takeLast(32) }

/** The packets of stream `v` or `a`, in file order. In MP4 and FLV a packet's data is a frame's `data`. */
fun readPackets(file: File, stream: String): List<ProbedPacket> {
    val options = "-select_streams $stream -show_data_hash MD5 -show_entries packet=pts_time,dts_time,flags,data_hash"
    val json = runFfmpeg(*splitArguments("$options -of json"), file.path, program = "ffprobe").stdout.decodeToString()
    return JsonParser.parseString(json).asJsonObject["packets"].asJsonArray.map { it.asJsonObject }.map {
        ProbedPacket(
            ptsSec = it["pts_time"].asDouble,
            dtsSec = it["dts_time"].asDouble,
            isKeyFrame = it["flags"].asString.startsWith("K"),
            md5 = it["data_hash"].asString.removePrefix("MD5:"),
        )
    }
}

/** The duration that the file states. */
fun readDurationSec(file: File): Double =
    runFfmpeg(*splitArguments("-show_entries format=duration -of csv=p=0"), file.path, program = "ffprobe")
        .stdout.decodeToString().trim().toDouble()
