import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules can be imported only after Django has loaded its apps.
from channels.routing import ProtocolTypeRouter

from common.request_body import RequestBodyMiddleware

application = ProtocolTypeRouter({"http": RequestBodyMiddleware(django_application)})
