package webcast.engine.rtmp

import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import webcast.engine.uplink.UplinkFixture
import java.net.UnknownHostException
import kotlin.test.Test
import kotlin.test.assertEquals

internal class RefusalTest : UplinkFixture() {
    @ParameterizedTest
    @CsvSource(
        "error, NetStream.Publish.Unauthorized, authentication failed, credentialsRejected",
        "error, NetStream.publish.Unauthorized, Authorization required., credentialsRejected",
        "error, NetStream.Publish.BadName, Already publishing, alreadyPublishing",
        "status, NetStream.Publish.BadName, Stream name is already in use, alreadyPublishing",
        "error, NetStream.Publish.BadName, You are not allowed to publish the stream., refused",
        "status, NetStream.Publish.Denied, Denied, refused",
        "error, NetStream.Unknown, Unknown, refused",
    )
    fun `a status in reply to publish is classified`(level: String, code: String, description: String, cause: String) {
        val error = getErrorFrom {
            readPublish()
            sendStatus("onStatus", transactionId = 0, level, code, description)
            readUntilClosed()
        }

        assertEquals(cause, error["cause"])
        assertEquals("Server replied $code: $description", error["message"])
    }

    @ParameterizedTest
    @CsvSource("Rejected, refused", "InvalidApp, refused", "AppShutdown, serverUnavailable")
    fun `an error in reply to connect is classified`(code: String, cause: String) {
        val error = getErrorFrom {
            readConnect()
            rejectConnect("No scope", "NetConnection.Connect.$code")
        }

        assertEquals(cause, error["cause"])
    }

    @Test
    fun `a close during the handshake is transient`() {
        assertEquals("serverUnavailable", getErrorFrom { }["cause"])
    }

    @Test
    fun `a close after connect is an ambiguous refusal`() {
        assertEquals("refused", getErrorFrom { readConnect() }["cause"])
    }

    @Test
    fun `a close after publish is not a credential error`() {
        assertEquals("network", getErrorFrom { readPublish() }["code"])
    }

    @Test
    fun `a closed port is unreachable`() {
        connect(startServer().apply { close() }.endpoint)

        assertEquals("unreachable", waitForError()["cause"])
    }

    @Test
    fun `an unknown host name is reported as such`() {
        resolveHost = { throw UnknownHostException(it) }

        assertEquals("nameNotFound", getErrorFrom { receiveStream() }["cause"])
    }

    @Test
    fun `a key that the server echoes is redacted`() {
        val error = getErrorFrom {
            readPublish()
            sendStatus("onStatus", transactionId = 0, "error", "NetStream.Publish.BadName", "No live/$STREAM_KEY here")
            readUntilClosed()
        }

        assertEquals("Server replied NetStream.Publish.BadName: No live/[redacted] here", error["message"])
    }

    @Test
    fun `errors in reply to releaseStream and FCPublish are ignored`() {
        val server = startServer {
            readConnect()
            for (name in listOf("releaseStream", "FCPublish")) {
                sendStatus("_error", readCommand(name).transactionId, "error", "NetConnection.Call.Failed")
            }
            receiveStream()
        }
        startFeed()

        connect(server.endpoint)

        waitUntilLive()
    }

    @Test
    fun `a key that is held for seven minutes goes live once it is free`() {
        val server = startServer {
            if (clock.monotonicMs >= 420_000) receiveStream()
            readPublish()
            sendStatus("onStatus", transactionId = 0, "error", "NetStream.Publish.BadName", "Already publishing")
            readUntilClosed()
        }
        while (clock.monotonicMs < 420_000) {
            connect(server.endpoint)
            assertEquals("alreadyPublishing", waitForError()["cause"])
            clock.advanceTo(clock.monotonicUs + 30_000_000)
        }
        startFeed()

        connect(server.endpoint)

        waitUntilLive()
    }
}
