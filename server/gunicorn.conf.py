"""Production settings, which gunicorn reads when it starts in this directory."""

wsgi_app = "phasewell_server:create_app()"
bind = "127.0.0.1:8000"

# Synchronous workers suffice because the proxy buffers slow clients.
workers = 4

# An access log would record when each address backs up a photo.
accesslog = None
control_socket_disable = True
