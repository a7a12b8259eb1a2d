"""Hosts the engine page in WebKitGTK the way react-native-webview hosts it in WKWebView.

The first line of standard input is a JSON object with `html`, `baseUrl` and `setupScript`.
Each further line is a message for the page, and each line of standard output is a message from it.
The program exits when standard input closes or the web process dies.
"""

import json
import os
import sys
import threading

import gi

# xvfb-run merges standard error into standard output, where a toolkit warning would corrupt a message.
os.dup2(os.open(os.devnull, os.O_WRONLY), sys.stderr.fileno())

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

BRIDGE_SCRIPT = """
window.ReactNativeWebView = {
  postMessage: (text) => window.webkit.messageHandlers.ReactNativeWebView.postMessage(String(text)),
};
"""


def print_message(_manager, result):
    print(result.get_js_value().to_string(), flush=True)


def quit_program(*_arguments):
    Gtk.main_quit()


def create_web_view(setup_script):
    manager = WebKit2.UserContentManager()
    manager.register_script_message_handler("ReactNativeWebView")
    manager.connect("script-message-received::ReactNativeWebView", print_message)
    frames = WebKit2.UserContentInjectedFrames.TOP_FRAME
    start = WebKit2.UserScriptInjectionTime.START
    manager.add_script(WebKit2.UserScript(BRIDGE_SCRIPT + setup_script, frames, start, None, None))
    web_view = WebKit2.WebView(user_content_manager=manager, is_ephemeral=True)
    web_view.connect("web-process-terminated", quit_program)
    return web_view


def post_message(web_view, text):
    script = f"window.dispatchEvent(new MessageEvent('message', {json.dumps({'data': text})}));"
    web_view.evaluate_javascript(script, -1, None, None, None, None)


def forward_input(web_view):
    for line in sys.stdin:
        GLib.idle_add(post_message, web_view, line)
    GLib.idle_add(Gtk.main_quit)


def main():
    page = json.loads(sys.stdin.readline())
    web_view = create_web_view(page["setupScript"])
    window = Gtk.Window(child=web_view)
    window.show_all()
    web_view.load_html(page["html"], page["baseUrl"])
    threading.Thread(target=forward_input, args=(web_view,), daemon=True).start()
    Gtk.main()
    web_view.disconnect_by_func(quit_program)
    web_view.terminate_web_process()


main()
