"""The API's process settings. `--bind` sets the address and WEB_CONCURRENCY the process count."""

wsgi_app = "gatepost.production:create_production_app()"
bind = "127.0.0.1:8400"
# Threads keep polls answered while a request waits for the mail relay or a family's lock.
worker_class = "gthread"
threads = 4
control_socket_disable = True
# Makes gunicorn exit on an invalid setting, instead of restarting its workers in a loop.
preload_app = True
