def test_returns_200_without_a_token(client):
    client.headers = {}

    response = client.send_request("get", "/health")

    assert response.status_code == 200
    assert response.json == {"status": "ok"}


def test_returns_503_when_database_has_no_schema(client, database_path):
    database_path.unlink()

    assert client.send_request("get", "/health").status_code == 503
