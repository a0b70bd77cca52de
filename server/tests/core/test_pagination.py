from datetime import UTC, datetime

from tests.support.factories import create_client


def test_pages_cover_records_with_equal_sort_values_once(contractor):
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    clients = [create_client(contractor.user.company, created_at=created_at) for _ in range(3)]

    first_page = contractor.get("/clients?limit=2").json
    last_page = contractor.get(f"/clients?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(client.id) for client in clients)
    assert last_page["nextCursor"] is None


def test_invalid_cursor_is_422(contractor):
    assert contractor.get("/clients?cursor=abc").status_code == 422
