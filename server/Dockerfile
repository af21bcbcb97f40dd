# This file has not been built or run. From the repository root: docker build --tag ninefold server
FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/ninefold ./cmd/ninefold && mkdir /output/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/ninefold /ninefold
COPY --from=build --chown=nonroot:nonroot /output/media /media
ENV MEDIA_DIRECTORY=/media
EXPOSE 8080
ENTRYPOINT ["/ninefold"]
