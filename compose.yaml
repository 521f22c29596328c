# Settings go in campus.env, and the certificate and its key in ./tls, readable by user 1000.
services:
  campus-health:
    build: .
    restart: unless-stopped
    env_file: campus.env
    environment:
      TLS_CERT: /tls/fullchain.pem
      TLS_KEY: /tls/privkey.pem
    ports: ['443:8080']
    volumes: ['data:/data', './tls:/tls:ro']
volumes:
  data:
