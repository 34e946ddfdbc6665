import gc
import os

from django.core.asgi import get_asgi_application

# At the default of 700 allocations, cycle collection takes a sixth of a large push.
gc.set_threshold(10_000)
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules can be imported only after Django has loaded its apps.
from channels.routing import ProtocolTypeRouter, URLRouter

from common.request_body import RequestBodyMiddleware
from monitor.routing import websocket_urlpatterns

application = ProtocolTypeRouter(
    {
        "http": RequestBodyMiddleware(django_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
