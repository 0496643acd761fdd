name: family-organizer

services:
  app:
    build: .
    restart: unless-stopped
    init: true
    # Any other setting can go into .env too.
    env_file:
      - path: .env
        required: false
    environment:
      PUBLIC_URL: https://${DOMAIN}
      # On the internet, only the first family signs up without an invitation.
      SIGNUP: ${SIGNUP:-invite}
      # No port is published, so every request comes through Caddy.
      TRUST_PROXY: 'true'
    volumes:
      - data:/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Put DOMAIN=your.domain into .env}
      UPSTREAM: app:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  certificates:
